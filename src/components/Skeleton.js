import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { createShimmerPlaceholder } from "react-native-shimmer-placeholder";

import { useTranslate } from "../i18n";
import { colors, layout, radii } from "../theme";

const Shimmer = createShimmerPlaceholder(LinearGradient);
const SCREEN_COLORS = [colors.surface, colors.surfaceRaised, colors.surface];
const CARD_COLORS = [colors.surfaceRaised, colors.border, colors.surfaceRaised];

/** One shimmering block for each of `heights`. */
const Skeleton = ({ heights, isInCard }) => {
  const t = useTranslate();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.column}>
      {heights.map((height, index) => (
        <Shimmer
          key={index}
          isReversed
          stopAutoRun={isMotionReduced}
          width={width}
          height={height}
          shimmerColors={isInCard ? CARD_COLORS : SCREEN_COLORS}
          style={styles.block}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ block: { width: "100%", borderRadius: radii.field } });

export default Skeleton;
