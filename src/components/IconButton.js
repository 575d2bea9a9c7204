import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, layout, radii, sizes } from "../theme";
import Touchable from "./Touchable";

const ICON_COLORS = { outlined: colors.text, filled: colors.onAccent, plain: colors.textMuted };

/** A round control. `variant` is "outlined", "filled" or "plain". */
const IconButton = ({
  icon: Icon,
  variant = "outlined",
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}) => (
  <Touchable
    isDisabled={isDisabled || isLoading}
    style={[styles.button, styles[variant], style]}
    {...touchableProps}
  >
    {isLoading ? (
      <ActivityIndicator aria-hidden color={ICON_COLORS[variant]} />
    ) : (
      <Icon size={variant === "plain" ? 17 : 20} color={ICON_COLORS[variant]} />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...layout.center,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.accent },
});

export default IconButton;
