import { StyleSheet, View } from "react-native";

import Logo from "../../../components/Logo";
import { colors } from "../../../theme";
import { listSentences } from "../excerpt";
import { convertPixels } from "../imageSize";
import ImageText from "./ImageText";

const MIN_HEADLINE_SIZE = 56;
const MAX_HEADLINE_SIZE = 124;

/** Gives a short headline and a long one about the same area. */
const computeHeadlineSize = (headline) =>
  Math.min(Math.max(560 / Math.sqrt(headline.length), MIN_HEADLINE_SIZE), MAX_HEADLINE_SIZE);

/** The first sentence of `situation` is the headline. */
const ReadingBubble = ({ situation, scale }) => {
  const [headline, ...sentences] = listSentences(situation);

  return (
    <View style={[styles.bubble, { padding: convertPixels(56 * scale) }]}>
      <ImageText
        variant="display"
        size={computeHeadlineSize(headline) * scale}
        lineHeightRatio={1.45}
        color={colors.onAccent}
      >
        {headline.replace(/\.$/, "")}
      </ImageText>
      {sentences.length > 0 && (
        <ImageText size={50 * scale} color={colors.onAccent}>
          {sentences.join("").trim()}
        </ImageText>
      )}
      <View style={styles.logo}>
        <Logo size={convertPixels(128)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    gap: convertPixels(12),
    borderRadius: convertPixels(72),
    borderBottomStartRadius: convertPixels(14),
    backgroundColor: colors.text,
  },
  logo: { position: "absolute", top: convertPixels(-62), start: convertPixels(-30) },
});

export default ReadingBubble;
