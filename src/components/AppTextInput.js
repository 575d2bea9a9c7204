import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from "../theme";

/** It has no `maxLength`, which would cut pasted text silently. Callers show an error instead. */
const AppTextInput = ({ label, hasError, onBlur, style, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colors.surfaceSunken,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    textAlign: "right",
  },
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
    writingDirection: "rtl",
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});

export default AppTextInput;
