import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { formatInteger } from "../../../utils/text";

const LIMITED_FEATURES = [
  "replies",
  "images",
  "imports",
  "importMessageCount",
  "draftChecks",
  "reports",
];

/** Returns what a plan allows: a `label`, and the `symbol` or `icon` that is drawn instead of it. */
const describeLimit = (limits, feature, t) => {
  const limit = limits[feature] ?? limits.daily[feature];
  if (limit === undefined) return { label: t("paywall.unlimited") };
  return limit === 0 ? describeExclusion(t) : { label: formatInteger(limit) };
};

const describeExclusion = (t) => ({ label: t("paywall.notIncluded"), symbol: "—" });

const PlanCell = ({ label, symbol, icon: Icon, isPlus }) => {
  const color = isPlus ? colors.warning : colors.textMuted;
  return (
    <View style={styles.cell}>
      {Icon ? (
        <Icon size={18} color={color} />
      ) : (
        <AppText variant={isPlus ? "label" : "body"} color={color} style={styles.text}>
          {symbol ?? label}
        </AppText>
      )}
    </View>
  );
};

const FeatureRow = ({ feature, free, plus }) => {
  const t = useTranslate();
  const name = t(`paywall.features.${feature}`);
  return (
    <View
      accessible
      role="group"
      aria-label={t("paywall.rowLabel", { feature: name, free: free.label, plus: plus.label })}
      style={styles.row}
    >
      <AppText style={[layout.fill, styles.text]}>{name}</AppText>
      <PlanCell {...free} />
      <PlanCell isPlus {...plus} />
    </View>
  );
};

const PlanComparison = ({ quota }) => {
  const t = useTranslate();
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <PlanCell label={t("paywall.free")} />
        <PlanCell isPlus label={t("paywall.plus")} />
      </View>
      {LIMITED_FEATURES.map((feature) => (
        <FeatureRow
          key={feature}
          feature={feature}
          free={describeLimit(quota.freeLimits, feature, t)}
          plus={describeLimit(quota.plusLimits, feature, t)}
        />
      ))}
      <FeatureRow
        feature="export"
        free={describeExclusion(t)}
        plus={{ label: t("paywall.included"), icon: Check }}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { ...layout.row, justifyContent: "flex-end", paddingVertical: 6 },
  cell: { alignItems: "center", minWidth: 52 },
  text: { fontSize: 14 },
});

export default PlanComparison;
