import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";

const PlanCard = ({ plan, isSelected, ...touchableProps }) => {
  const t = useTranslate();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? "selected" : "surface"}
      style={styles.card}
      {...touchableProps}
    >
      <View style={layout.spacedRow}>
        <AppText variant="label" color={isSelected ? colors.accent : colors.text}>
          {t(`paywall.plans.${plan.id}.name`)}
        </AppText>
        <Icon size={20} color={isSelected ? colors.accent : colors.textMuted} />
      </View>
      <AppText variant="title">
        {plan.price}
        <AppText variant="caption"> {plan.currencySymbol}</AppText>
      </AppText>
    </Card>
  );
};

const PlanPicker = ({ plans, selectedPlanId, isDisabled, onSelect }) => {
  const t = useTranslate();
  return (
    <View role="radiogroup" aria-label={t("paywall.planLabel")} style={layout.tileRow}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlanId}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ card: { flex: 1, gap: 0, paddingVertical: spacing.md } });

export default PlanPicker;
