import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { getActivityBuckets } from "../../../chatExport/chatSummary";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatDateRange } from "../../../utils/dates";

const BUCKET_COUNT = 24;
const CHART_HEIGHT = 50;

const ActivityChart = ({ messages, highlightedRange }) => {
  const t = useTranslate();
  const buckets = useMemo(() => getActivityBuckets(messages, BUCKET_COUNT), [messages]);
  const peak = buckets.reduce((highest, bucket) =>
    bucket.messageCount > highest.messageCount ? bucket : highest,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t("chatImport.preview.activity", {
        range: formatDateRange(peak.firstDay, peak.lastDay),
      })}
      style={styles.chart}
    >
      {buckets.map(({ firstDay, lastDay, messageCount }, index) => {
        const isHighlighted =
          lastDay >= highlightedRange.firstDay && firstDay <= highlightedRange.lastDay;
        return (
          <View
            key={index}
            style={[
              styles.bar,
              { height: (CHART_HEIGHT * messageCount) / peak.messageCount },
              isHighlighted && styles.highlightedBar,
            ]}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 3, height: CHART_HEIGHT },
  bar: { flex: 1, minHeight: 3, borderRadius: 4, backgroundColor: colors.border },
  highlightedBar: { backgroundColor: colors.accent },
});

export default ActivityChart;
