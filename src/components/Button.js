import { ActivityIndicator, StyleSheet, View } from "react-native";

import { applyOpacity, colors, gradients, layout, radii, sizes, spacing } from "../theme";
import AppText from "./AppText";
import Gradient from "./Gradient";
import Touchable from "./Touchable";

const CONTENT_COLORS = { primary: colors.onAccent, secondary: colors.text, danger: colors.danger };

/** `variant` is "primary", "secondary" or "danger". `children` follow the label. */
const Button = ({
  label,
  icon: Icon,
  variant = "primary",
  isCompact,
  isLoading,
  isDisabled,
  onPress,
  style,
  children,
}) => {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {variant === "primary" && (
        <Gradient colors={gradients.button} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.content}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          Icon && <Icon size={isCompact ? 18 : 20} color={color} />
        )}
        <AppText
          variant={isCompact ? "label" : "heading"}
          color={color}
          isCentered
          style={layout.shrink}
        >
          {label}
        </AppText>
        {children}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: "center",
    borderRadius: radii.button,
    overflow: "hidden",
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.field },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: {
    backgroundColor: applyOpacity(colors.danger, 0.1),
    borderWidth: 1,
    borderColor: applyOpacity(colors.danger, 0.35),
  },
  content: {
    ...layout.row,
    justifyContent: "center",
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
  },
});

export default Button;
