import Footprints from "lucide-react-native/icons/footprints";
import { View } from "react-native";

import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { createExcerpt } from "../excerpt";
import { convertPixels } from "../imageSize";
import ImageLabel from "./ImageLabel";
import ImagePanel from "./ImagePanel";
import ImageText from "./ImageText";
import QuoteBubble from "./QuoteBubble";
import ReadingBubble from "./ReadingBubble";

// Longer text would have to shrink below a size that is legible in a story.
const MAX_LENGTHS = { quote: 90, situation: 260, nextStep: 140 };

/** The texts are drawn as given, so they must already be redacted. A hidden quote's text is empty. */
const ReadingImageContent = ({ situation, nextStep, quote, themName, scale }) => {
  const t = useTranslate();

  return (
    <View style={{ gap: convertPixels(44 * scale) }}>
      <ImageText variant="display" size={68 * scale} isCentered>
        {t("share.readingLabel", { name: themName })}
      </ImageText>
      <View>
        <QuoteBubble
          author={quote.author}
          authorName={quote.author === "me" ? t("card.me") : themName}
          text={createExcerpt(quote.text, MAX_LENGTHS.quote)}
          scale={scale}
        />
        <ReadingBubble situation={createExcerpt(situation, MAX_LENGTHS.situation)} scale={scale} />
      </View>
      {nextStep ? (
        <ImagePanel scale={scale} color={colors.positive}>
          <ImageLabel
            icon={Footprints}
            color={colors.positive}
            text={t("share.nextStep")}
            scale={scale}
          />
          <ImageText size={50 * scale}>{createExcerpt(nextStep, MAX_LENGTHS.nextStep)}</ImageText>
        </ImagePanel>
      ) : null}
    </View>
  );
};

export default ReadingImageContent;
