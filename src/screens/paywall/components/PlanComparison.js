import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";
import { formatInteger } from "../../../utils/text";

const FEATURES = ["replies", "images", "imports", "importMessageCount", "draftChecks", "reports"];

const formatLimit = (limits, feature, t) => {
  const limit = limits[feature] ?? limits.daily[feature];
  if (limit === undefined) return t("paywall.unlimited");
  return limit === 0 ? "—" : formatInteger(limit);
};

const ComparisonRow = ({ feature, free, plus }) => (
  <View accessible style={styles.row}>
    <AppText style={styles.feature}>{feature}</AppText>
    <AppText color={colors.textMuted} isCentered style={styles.value}>
      {free}
    </AppText>
    <AppText variant="label" color={colors.warning} isCentered style={styles.value}>
      {plus}
    </AppText>
  </View>
);

const PlanComparison = ({ quota }) => {
  const t = useTranslate();
  return (
    <RowGroup>
      <ComparisonRow free={t("paywall.free")} plus={t("paywall.plus")} />
      {FEATURES.map((feature) => (
        <ComparisonRow
          key={feature}
          feature={t(`paywall.features.${feature}`)}
          free={formatLimit(quota.freeLimits, feature, t)}
          plus={formatLimit(quota.plusLimits, feature, t)}
        />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: spacing.sm - 1 },
  feature: { flex: 1, fontSize: 14 },
  value: { minWidth: 52, fontSize: 14 },
});

export default PlanComparison;
