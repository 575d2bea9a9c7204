import { StyleSheet } from "react-native";

import { colors, layout, sizes, spacing } from "../theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

const TextButton = ({ label, icon: Icon, color = colors.accent, ...touchableProps }) => (
  <Touchable label={label} style={styles.button} {...touchableProps}>
    {Icon && <Icon size={16} color={color} />}
    <AppText variant="label" color={color} style={layout.shrink}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});

export default TextButton;
