import Footprints from "lucide-react-native/icons/footprints";
import Sparkle from "lucide-react-native/icons/sparkle";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { convertPixels } from "../imageSize";
import ImagePanel from "./ImagePanel";
import ImageText from "./ImageText";
import QuoteBubble from "./QuoteBubble";

// A short first sentence becomes the headline.
const HEADLINE = /^[^.!?\u061F\n]{8,70}[.!?\u061F](?=\s|$)/;

const Label = ({ icon: Icon, color, text, scale }) => (
  <View style={[layout.row, { gap: convertPixels(16 * scale) }]}>
    <Icon size={convertPixels(44 * scale)} color={color} />
    <ImageText variant="label" size={40 * scale} color={color} style={layout.shrink}>
      {text}
    </ImageText>
  </View>
);

/** `reading` and `themName` are drawn as given, so they must already be redacted. */
const ReadingImageContent = ({ reading, themName, scale }) => {
  const t = useTranslate();
  const { situation, evidence, nextStep } = reading;
  const [headline = ""] = situation.match(HEADLINE) ?? [];
  const explanation = situation.slice(headline.length).trim();
  const authorNames = { me: t("card.me"), them: themName };
  // Labels shrink less than the text, so that they stay legible beside a long reading.
  const labelScale = Math.sqrt(scale);

  return (
    <View style={{ gap: convertPixels(36 * scale) }}>
      <Label
        icon={Sparkle}
        color={colors.accent}
        text={t("share.readingLabel", { name: themName })}
        scale={labelScale}
      />
      {evidence.map((item, index) => (
        <QuoteBubble key={index} {...item} authorName={authorNames[item.author]} scale={scale} />
      ))}
      <View style={[styles.bubble, { padding: convertPixels(56 * labelScale) }]}>
        {headline ? (
          <ImageText variant="display" size={88 * scale} color={colors.onAccent}>
            {headline}
          </ImageText>
        ) : null}
        {explanation ? (
          <ImageText size={52 * scale} color={colors.onAccent}>
            {explanation}
          </ImageText>
        ) : null}
      </View>
      {nextStep ? (
        <ImagePanel scale={scale} color={colors.positive}>
          <Label
            icon={Footprints}
            color={colors.positive}
            text={t("reading.nextStep")}
            scale={labelScale}
          />
          <ImageText size={50 * scale}>{nextStep}</ImageText>
        </ImagePanel>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  // The shape of the logo.
  bubble: {
    borderRadius: convertPixels(72),
    borderBottomStartRadius: convertPixels(14),
    backgroundColor: colors.accent,
  },
});

export default ReadingImageContent;
