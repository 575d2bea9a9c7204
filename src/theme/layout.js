import { StyleSheet } from "react-native";
import { responsiveWidth } from "react-native-responsive-dimensions";

const isNarrowPhone = responsiveWidth(100) < 360;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: isNarrowPhone ? 12 : 18,
  card: isNarrowPhone ? 12 : 16,
};

export const radii = { inset: 12, field: 16, button: 18, card: 20, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 44, button: 54 };

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  spacedRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  tileRow: { flexDirection: "row", gap: spacing.sm + 2 },
  column: { gap: spacing.md },
  tightColumn: { gap: spacing.sm },
  screenContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
