import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Line, Polyline, Svg } from "react-native-svg";

import AppText from "../../../components/AppText";
import { colors } from "../../../theme";

export const AXIS_WIDTH = 26;
const HEIGHT = 120;
const PADDING = 10;
const GRID_VALUES = [100, 50, 0];

const getY = (value) => PADDING + (1 - value / 100) * (HEIGHT - 2 * PADDING);

/** Each line has `values` from 0 to 100, oldest first. Time runs right to left. */
const LineChart = ({ lines, description }) => {
  const [width, setWidth] = useState(0);
  const lastIndex = lines[0].values.length - 1;
  const getX = (index) =>
    lastIndex === 0 ? width / 2 : PADDING + (1 - index / lastIndex) * (width - 2 * PADDING);

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.axis}>
        {GRID_VALUES.map((value) => (
          <AppText key={value} variant="caption" allowFontScaling={false}>
            {value}
          </AppText>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {GRID_VALUES.map((value) => (
            <Line
              key={value}
              x1={0}
              x2={width}
              y1={getY(value)}
              y2={getY(value)}
              stroke={colors.border}
            />
          ))}
          {lines.map(({ color, values }) => (
            <Fragment key={color}>
              <Polyline
                points={values.map((value, index) => `${getX(index)},${getY(value)}`).join(" ")}
                fill="none"
                stroke={color}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <Circle cx={getX(lastIndex)} cy={getY(values[lastIndex])} r={4.5} fill={color} />
            </Fragment>
          ))}
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: "row", height: HEIGHT },
  axis: { width: AXIS_WIDTH, justifyContent: "space-between" },
  plot: { flex: 1 },
});

export default LineChart;
