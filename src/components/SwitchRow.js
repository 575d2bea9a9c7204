import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { colors, radii } from "../theme";
import ListRow from "./ListRow";

// Transforms are not mirrored, and a right-to-left switch turns on toward the left.
const THUMB_OFFSET = -20;

const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      label={rowProps.title}
      onPress={() => onChange(!isOn)}
      trailing={track}
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
});

export default SwitchRow;
