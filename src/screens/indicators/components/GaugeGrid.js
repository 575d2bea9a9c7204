import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Gauge from "../../../components/Gauge";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";

const GAUGES = [
  { field: "interest", color: colors.positive },
  { field: "tension", color: colors.danger },
  { field: "effortMe", color: colors.me, isPercent: true },
  { field: "effortThem", color: colors.them, isPercent: true },
];

const describeChange = (difference, t) => {
  if (difference === 0) return t("indicators.unchanged");
  const points = t("indicators.points", { count: Math.abs(difference) });
  return t(difference > 0 ? "indicators.increased" : "indicators.decreased", { points });
};

/** The four gauges of `latest`, each with its change since `previous` when there is one. */
const GaugeGrid = ({ latest, previous, themName }) => {
  const t = useTranslate();
  return (
    <View style={styles.grid}>
      {GAUGES.map(({ field, color, isPercent }) => {
        const label = t(`indicators.fields.${field}`, { name: themName });
        const scale = t(isPercent ? "indicators.ofTotal" : "indicators.ofHundred");
        return (
          <Card key={field} style={styles.card}>
            <Gauge
              label={label}
              value={latest[field]}
              isPercent={isPercent}
              color={color}
              size={62}
            />
            <View style={layout.fill}>
              <AppText variant="label" numberOfLines={2}>
                {label}
              </AppText>
              <AppText variant="caption">
                {previous ? describeChange(latest[field] - previous[field], t) : scale}
              </AppText>
            </View>
          </Card>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { ...layout.tileRow, flexWrap: "wrap" },
  card: {
    ...layout.row,
    flexBasis: "45%",
    flexGrow: 1,
    paddingHorizontal: spacing.card - 4,
    paddingVertical: 14,
  },
});

export default GaugeGrid;
