import Lock from "lucide-react-native/icons/lock";
import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "../../../i18n";
import { applyOpacity, colors } from "../../../theme";
import { convertPixels } from "../imageSize";
import ImageLabel from "./ImageLabel";
import ImageText from "./ImageText";

// Fixed widths, so that the bars reveal nothing about the hidden words.
const HIDDEN_WORD_WIDTHS = [170, 100, 210];

const HiddenWords = ({ scale }) => (
  <View style={styles.bars}>
    {HIDDEN_WORD_WIDTHS.map((width) => (
      <View key={width} style={[styles.bar, { width: convertPixels(width * scale) }]} />
    ))}
  </View>
);

/** A quote in a share image. Without `text` it draws bars in place of the words. */
const QuoteBubble = ({ author, authorName, text, scale }) => {
  const t = useTranslate();
  const label = text
    ? { icon: UserRound, text: authorName }
    : { icon: Lock, text: t("share.hiddenQuote") };

  return (
    <View style={[styles.bubble, { backgroundColor: colors[author] }]}>
      <ImageLabel {...label} color={colors.onAccent} scale={scale} />
      {text ? (
        <ImageText variant="label" size={52 * scale} color={colors.onAccent}>
          {t("reading.quote", { quote: text })}
        </ImageText>
      ) : (
        <HiddenWords scale={scale} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "90%",
    // The reading's bubble overlaps the bottom padding.
    marginBottom: convertPixels(-26),
    paddingTop: convertPixels(30),
    paddingBottom: convertPixels(66),
    paddingHorizontal: convertPixels(48),
    borderRadius: convertPixels(56),
    borderTopEndRadius: convertPixels(12),
    transform: [{ rotate: "-3deg" }],
  },
  bars: { flexDirection: "row", gap: convertPixels(14), paddingVertical: convertPixels(14) },
  bar: {
    height: convertPixels(32),
    borderRadius: convertPixels(16),
    backgroundColor: applyOpacity(colors.onAccent, 0.8),
  },
});

export default QuoteBubble;
