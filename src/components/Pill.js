import { StyleSheet, View } from "react-native";

import { colors, layout, radii, spacing } from "../theme";
import AppText from "./AppText";

/** A short, non-interactive label. */
const Pill = ({ label, icon: Icon, color = colors.textSecondary, style, children }) => (
  <View style={[styles.pill, style]}>
    {Icon && <Icon size={14} color={color} />}
    <AppText variant="caption" color={color} numberOfLines={1} style={styles.label}>
      {label}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  pill: {
    ...layout.row,
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  label: { flexShrink: 1, fontSize: 13 },
});

export default Pill;
