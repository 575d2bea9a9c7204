import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { useTranslate } from "../../i18n";
import { colors, layout, radii, sizes, spacing } from "../../theme";
import AppText from "../AppText";
import Card from "../Card";

const CallButton = ({ icon: Icon, service, hint, phoneNumber, isPrimary }) => {
  const t = useTranslate();
  const { links } = useServices();
  const showToast = useToast();
  const color = isPrimary ? colors.onAccent : colors.text;

  const startCall = () =>
    links
      .openUrl(`tel:${phoneNumber}`)
      .catch(() => showToast(t("support.callFailed", { phoneNumber }), { isError: true }));

  return (
    <Card
      label={t("support.call", { service, phoneNumber })}
      accessibilityHint={hint}
      onPress={startCall}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon size={20} color={color} />
      <View style={layout.fill}>
        <AppText variant="label" color={color}>
          {service}
        </AppText>
        {hint ? (
          <AppText variant="caption" color={color}>
            {hint}
          </AppText>
        ) : null}
      </View>
      <AppText variant="heading" color={color}>
        {phoneNumber}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  primary: { minHeight: sizes.button, borderColor: colors.violet, backgroundColor: colors.violet },
});

export default CallButton;
