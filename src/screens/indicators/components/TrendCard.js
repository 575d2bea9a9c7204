import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { formatRelativeDate } from "../../../utils/dates";
import LineChart, { AXIS_WIDTH } from "./LineChart";

const LINE_COLORS = { interest: colors.positive, tension: colors.danger };

/** `snapshots` is oldest first. */
const TrendCard = ({ snapshots }) => {
  const t = useTranslate();
  const lines = Object.entries(LINE_COLORS).map(([field, color]) => ({
    label: t(`indicators.fields.${field}`),
    color,
    values: snapshots.map((snapshot) => snapshot[field]),
  }));
  const values = lines.map((line) => `${line.label}: ${line.values.join(", ")}`).join(". ");

  return (
    <Card>
      <View style={layout.spacedRow}>
        <AppText role="heading" variant="label" style={layout.fill}>
          {t("indicators.chartTitle", { count: snapshots.length })}
        </AppText>
        {lines.map(({ label, color }) => (
          <AppText key={label} variant="caption" color={color}>{`• ${label}`}</AppText>
        ))}
      </View>
      <LineChart lines={lines} description={t("indicators.chartDescription", { values })} />
      {snapshots.length === 1 ? (
        <AppText variant="caption" isCentered>
          {t("indicators.singleAnalysis")}
        </AppText>
      ) : (
        <View style={styles.dates}>
          <AppText variant="caption">{formatRelativeDate(snapshots[0].createdAt, t)}</AppText>
          <AppText variant="caption">
            {formatRelativeDate(snapshots[snapshots.length - 1].createdAt, t)}
          </AppText>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ dates: { ...layout.spacedRow, marginStart: AXIS_WIDTH } });

export default TrendCard;
