import { StyleSheet, View } from "react-native";

import { useTranslate } from "../i18n";
import { colors, radii, spacing } from "../theme";

/** `stepNumber` counts from 1. */
const StepIndicator = ({ stepNumber, stepCount }) => {
  const t = useTranslate();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.step", { stepNumber, stepCount })}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: "row", gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
});

export default StepIndicator;
