import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { colors, radii, spacing } from "../../src/theme";

export const PanelSection = ({ title, children }) => (
  <View style={styles.section}>
    <Text style={styles.title}>{title}</Text>
    <View style={styles.controls}>{children}</View>
  </View>
);

export const PanelText = ({ children }) => (
  <Text selectable style={styles.text}>
    {children}
  </Text>
);

export const PanelButton = ({ label, isSelected, onPress }) => (
  <Pressable
    role="button"
    onPress={() => onPress()}
    style={[styles.button, isSelected && styles.selectedButton]}
  >
    <Text style={styles.text}>{label}</Text>
  </Pressable>
);

/** One button for each entry of `valuesByLabel`. The first starts selected. */
export const PanelChoice = ({ valuesByLabel, onChange }) => {
  const labels = Object.keys(valuesByLabel);
  const [selectedLabel, setSelectedLabel] = useState(labels[0]);
  const selectLabel = async (label) => {
    await onChange(valuesByLabel[label]);
    setSelectedLabel(label);
  };
  return labels.map((label) => (
    <PanelButton
      key={label}
      label={label}
      isSelected={label === selectedLabel}
      onPress={() => selectLabel(label)}
    />
  ));
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { color: colors.textSecondary, fontWeight: "700", writingDirection: "ltr" },
  controls: {
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  text: { color: colors.text, fontSize: 13, writingDirection: "ltr" },
  button: {
    padding: spacing.sm,
    borderRadius: radii.inset,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedButton: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
