import { StyleSheet, Text } from "react-native";

import { colors, MAX_FONT_SCALE, typography } from "../theme";

/**
 * The only text component. `variant` is a key of `typography`; a caption is muted by default. With
 * `isUserText` the direction follows the text, which may be English.
 */
const AppText = ({
  variant = "body",
  color = variant === "caption" ? colors.textMuted : colors.text,
  isCentered,
  isUserText,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      !isUserText && styles.text,
      typography[variant],
      { color },
      isCentered && styles.centered,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  text: { writingDirection: "rtl" },
  centered: { textAlign: "center" },
});

export default AppText;
