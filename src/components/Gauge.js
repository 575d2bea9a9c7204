import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";

import { colors, layout } from "../theme";
import AppText from "./AppText";

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Both paths run counterclockwise in a 100 x 100 box, as a right-to-left reader expects.
const RADIUS = 45;
const ARC = { path: "M81.82 81.82A45 45 0 1 0 18.18 81.82", length: 1.5 * Math.PI * RADIUS };
const RING = { path: "M50 5A45 45 0 0 0 50 95A45 45 0 0 0 50 5", length: 2 * Math.PI * RADIUS };
const STROKE = { fill: "none", strokeWidth: 8.5, strokeLinecap: "round" };

/** Draws `value`, from 0 to 100, on an open arc or a closed ring. */
const Gauge = ({ label, value, isPercent, isRing, color = colors.accent, size }) => {
  const { path, length } = isRing ? RING : ARC;
  const fraction = useSharedValue(0);
  useEffect(() => fraction.set(withTiming(value / 100, { duration: 700 })), [fraction, value]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fraction.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={[layout.center, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={path} stroke={colors.border} {...STROKE} />
        {value > 0 && (
          <AnimatedPath
            d={path}
            stroke={color}
            strokeDasharray={[length, 2 * length]}
            animatedProps={animatedProps}
            {...STROKE}
          />
        )}
      </Svg>
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size / 4, lineHeight: size / 2.5 }}
      >
        {isPercent ? `${value}%` : value}
      </AppText>
    </View>
  );
};

export default Gauge;
