import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";

import { colors, sizes } from "../theme";
import Pill from "./Pill";
import Touchable from "./Touchable";

/** A pressable Pill. With `role="radio"`, `isSelected` is announced as its checked state. */
const Chip = ({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  hasMenu,
  role,
  ...touchableProps
}) => {
  const color = isSelected ? colors.accent : colors.textSecondary;
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === "radio" ? isSelected : undefined}
      style={styles.target}
      {...touchableProps}
    >
      <Pill
        label={label}
        icon={icon}
        color={color}
        style={[styles.pill, isSelected && styles.selected]}
      >
        {hasMenu && <ChevronDown size={14} color={color} />}
      </Pill>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
  pill: { minHeight: 34 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});

export default Chip;
