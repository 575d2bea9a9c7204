import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a role, and pressed and disabled states. `onPress` gets no event. */
const Touchable = ({ role = "button", label, isDisabled, onPress, style, ...pressableProps }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={Boolean(isDisabled)}
    onPress={() => onPress()}
    style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
