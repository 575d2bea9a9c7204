import { StyleSheet, View } from "react-native";

import { useTranslate } from "../../../i18n";
import { applyOpacity, colors } from "../../../theme";
import { convertPixels } from "../imageSize";
import ImagePanel from "./ImagePanel";
import ImageText from "./ImageText";

// Fixed widths, so that the bars reveal nothing about the hidden words.
const HIDDEN_WORD_WIDTHS = [150, 90, 190];

/** A quote in a share image. Without `quote` it draws bars in place of the words. */
const QuoteBubble = ({ author, authorName, quote, scale }) => {
  const t = useTranslate();
  const color = colors[author];

  const renderBar = (width) => (
    <View
      key={width}
      style={[
        styles.bar,
        {
          width: convertPixels(width * scale),
          height: convertPixels(30 * scale),
          backgroundColor: applyOpacity(color, 0.4),
        },
      ]}
    />
  );

  return (
    <View style={styles.bubble}>
      <ImagePanel scale={scale} color={color}>
        <ImageText variant="label" size={36 * Math.sqrt(scale)} color={color}>
          {authorName}
        </ImageText>
        {quote ? (
          <ImageText size={50 * scale}>{t("reading.quote", { quote })}</ImageText>
        ) : (
          <View style={styles.bars}>{HIDDEN_WORD_WIDTHS.map(renderBar)}</View>
        )}
      </ImagePanel>
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: { alignSelf: "flex-end", maxWidth: "100%" },
  bars: { flexDirection: "row", gap: convertPixels(14), paddingVertical: convertPixels(10) },
  bar: { borderRadius: convertPixels(15) },
});

export default QuoteBubble;
