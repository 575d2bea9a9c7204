import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "../i18n";
import { layout, spacing } from "../theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

/** A back or close button, a title, and `children` as actions at the end. */
const ScreenHeader = ({ title, subtitle, leading, isModal, children }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronRight}
        label={t(isModal ? "common.close" : "common.back")}
        onPress={navigation.goBack}
      />
      {leading}
      <View style={layout.fill}>
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { ...layout.row, gap: 10, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});

export default ScreenHeader;
