import { StyleSheet, View } from "react-native";
import { Circle, Defs, Path, RadialGradient, Stop, Svg } from "react-native-svg";

import { LOGO_SHAPES } from "../../../components/Logo";
import { colors } from "../../../theme";
import { convertPixels, IMAGE_SIZE } from "../imageSize";

const { width, height } = IMAGE_SIZE;

// Coordinates are in image pixels. The sparkles lie outside the area of the content.
const GLOWS = [
  { author: "me", x: 1000, y: 160 },
  { author: "them", x: 40, y: 1860 },
];
const SPARKLES = [
  { author: "me", x: 60, y: 110, scale: 2.2 },
  { author: "them", x: 215, y: 85, scale: 0.9 },
  { author: "them", x: 830, y: 1705, scale: 1.8 },
  { author: "me", x: 790, y: 1805, scale: 0.8 },
];

/** A glow in the color of each side, and the logo's sparkle. */
const ImageBackdrop = () => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg
      width={convertPixels(width)}
      height={convertPixels(height)}
      viewBox={`0 0 ${width} ${height}`}
    >
      <Defs>
        {GLOWS.map(({ author }) => (
          <RadialGradient key={author} id={`glow-${author}`}>
            <Stop offset={0} stopColor={colors[author]} stopOpacity={0.34} />
            <Stop offset={1} stopColor={colors[author]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map(({ author, x, y }) => (
        <Circle key={author} cx={x} cy={y} r={720} fill={`url(#glow-${author})`} />
      ))}
      {SPARKLES.map(({ author, x, y, scale }) => (
        <Path
          key={x}
          d={LOGO_SHAPES.sparkle}
          fill={colors[author]}
          transform={`translate(${x} ${y}) scale(${scale})`}
        />
      ))}
    </Svg>
  </View>
);

export default ImageBackdrop;
