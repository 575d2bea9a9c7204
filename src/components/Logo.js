import { Circle, Path, Svg } from "react-native-svg";

import { colors } from "../theme";

export const LOGO_SHAPES = {
  bubble: "M48 8c23 0 40 15 40 36v34a6 6 0 0 1-6 6H48C25 84 8 68 8 46S25 8 48 8z",
  sparkle: "M47 24c2 13 9 20 22 22-13 2-20 9-22 22-2-13-9-20-22-22 13-2 20-9 22-22z",
};

const Logo = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
    <Path d={LOGO_SHAPES.bubble} fill={colors.accent} />
    <Path d={LOGO_SHAPES.sparkle} fill={colors.onAccent} />
    <Circle cx={69} cy={67} r={5} fill={colors.onAccent} />
  </Svg>
);

export default Logo;
