import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Gauge from "../../../components/Gauge";
import ProgressStep from "../../../components/ProgressStep";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";
import { REPORT_TOPICS } from "../reportText";

// One step is one model call of the job.
const STEPS = [...REPORT_TOPICS, "plan"];

const ReportProgress = ({ percent }) => {
  const t = useTranslate();
  const runningIndex = Math.round((percent / 100) * STEPS.length);

  return (
    <>
      <View style={styles.summary}>
        <Gauge isRing isPercent label={t("report.running")} value={percent} size={132} />
        <AppText role="heading" variant="title" isCentered>
          {t("report.running")}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t("report.runningHint")}
        </AppText>
      </View>
      <Card style={layout.column}>
        {STEPS.map((step, index) => (
          <ProgressStep
            key={step}
            label={t(`report.sections.${step}`)}
            isFinished={index < runningIndex}
            isRunning={index === runningIndex}
          />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { ...layout.center, gap: spacing.sm, paddingVertical: spacing.lg },
});

export default ReportProgress;
