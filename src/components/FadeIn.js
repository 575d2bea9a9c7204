import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const RISE_DISTANCE = 10;

/** Animates its children in. Reanimated skips the animation when reduced motion is on. */
const FadeIn = ({ style, children }) => {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 260 })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
};

export default FadeIn;
