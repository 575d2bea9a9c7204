import { StyleSheet, View } from "react-native";

import { applyOpacity, colors, gradients, radii, spacing } from "../theme";
import Gradient from "./Gradient";
import Touchable from "./Touchable";

/**
 * `variant` is "surface", "sunken", "accent", "selected" or "hero"; `tint` colors the card instead.
 * With `onPress` it is a Touchable.
 */
const Card = ({ variant = "surface", tint, style, children, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;
  const tintStyle = tint && {
    backgroundColor: applyOpacity(tint, 0.1),
    borderColor: applyOpacity(tint, 0.32),
  };
  return (
    <Container style={[styles.card, styles[variant], tintStyle, style]} {...containerProps}>
      {variant === "hero" && <Gradient colors={gradients.heroCard} style={styles.gradient} />}
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  surface: { backgroundColor: colors.surface },
  sunken: { backgroundColor: colors.surfaceSunken },
  accent: { backgroundColor: colors.accentSurface, borderColor: colors.accentBorder },
  selected: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  hero: { borderColor: colors.accentBorder, overflow: "hidden" },
  gradient: { position: "absolute", inset: 0, zIndex: -1 },
});

export default Card;
