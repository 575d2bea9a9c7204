import { StyleSheet, TextInput, View } from "react-native";

import AppText from "../../../components/AppText";
import { useTranslate } from "../../../i18n";
import { colors, layout, radii, spacing } from "../../../theme";
import { CODE_LENGTH } from "../signInInput";

/** Six cells under one transparent input, so paste and autofill deliver the whole code. */
const CodeInput = ({ code, hasError, onChange }) => {
  const t = useTranslate();
  return (
    <View style={styles.cells}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            index === code.length && styles.activeCell,
            hasError && styles.invalidCell,
          ]}
        >
          <AppText variant="title">{code[index]}</AppText>
        </View>
      ))}
      <TextInput
        autoFocus
        caretHidden
        aria-label={t("auth.code.label")}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        value={code}
        onChangeText={onChange}
        style={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // A code reads left to right inside the right-to-left layout.
  cells: { flexDirection: "row-reverse", gap: spacing.sm, marginTop: spacing.md },
  cell: {
    ...layout.center,
    flex: 1,
    height: 62,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    color: "transparent",
  },
});

export default CodeInput;
