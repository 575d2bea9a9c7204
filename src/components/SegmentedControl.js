import { StyleSheet, View } from "react-native";

import { colors, layout, radii, sizes, spacing } from "../theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A radio group of `{ value, label }` options, or a tab list with `isTabList`. */
const SegmentedControl = ({ label, options, value, onChange, isTabList }) => (
  <View role={isTabList ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
    {options.map((option) => {
      const isSelected = option.value === value;
      const roleProps = isTabList
        ? { role: "tab", "aria-selected": isSelected }
        : { role: "radio", "aria-checked": isSelected };
      return (
        <Touchable
          key={option.value}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={styles.target}
          {...roleProps}
        >
          <View style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText variant="label" color={isSelected ? colors.text : colors.textMuted} isCentered>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs - 1 },
  segment: { ...layout.center, flexGrow: 1, borderRadius: radii.inset },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
});

export default SegmentedControl;
