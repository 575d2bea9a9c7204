import EyeOff from "lucide-react-native/icons/eye-off";
import Quote from "lucide-react-native/icons/quote";
import { useState } from "react";

import Footnote from "../../components/Footnote";
import RowGroup from "../../components/RowGroup";
import SwitchRow from "../../components/SwitchRow";
import { useTranslate } from "../../i18n";
import { getRoleLabel } from "../../utils/relationships";
import { isolateText } from "../../utils/text";
import ReadingImageContent from "./components/ReadingImageContent";
import SharePreview from "./components/SharePreview";
import { useKnownPeople } from "./hooks/useKnownPeople";
import { hideNames, hideQuotes } from "./redaction";

const MAX_QUOTE_COUNT = 2;

/** Params: a `message` that has a reading, and its `relationship`. */
const ShareReadingScreen = ({ route }) => {
  const t = useTranslate();
  const { message, relationship } = route.params;
  const { situation, evidence, nextStep = "" } = message.reading;
  const { people, isLoading } = useKnownPeople(relationship, message.sessionId);
  const [areNamesHidden, setAreNamesHidden] = useState(true);
  const [areQuotesHidden, setAreQuotesHidden] = useState(true);

  const redactText = (text) => {
    const visibleText = areQuotesHidden ? hideQuotes(text, evidence) : text;
    return areNamesHidden ? hideNames(visibleText, people) : visibleText;
  };
  const redactQuote = ({ author, quote }) => ({
    author,
    quote: areQuotesHidden ? null : redactText(quote),
  });
  const content = {
    themName: areNamesHidden ? getRoleLabel(relationship, t) : isolateText(relationship.name),
    reading: {
      situation: redactText(situation),
      nextStep: redactText(nextStep),
      evidence: evidence.slice(0, MAX_QUOTE_COUNT).map(redactQuote),
    },
  };

  return (
    <SharePreview
      fileName="lammah-reading"
      disclaimer={t("reading.disclaimer")}
      contentKey={JSON.stringify(content)}
      renderContent={(scale) => <ReadingImageContent {...content} scale={scale} />}
      isLoading={isLoading}
    >
      <RowGroup>
        <SwitchRow
          icon={EyeOff}
          title={t("share.hideNames")}
          isOn={areNamesHidden}
          onChange={setAreNamesHidden}
        />
        <SwitchRow
          icon={Quote}
          title={t("share.hideQuotes")}
          isOn={areQuotesHidden}
          onChange={setAreQuotesHidden}
        />
      </RowGroup>
      <Footnote text={t("share.reviewHint")} />
    </SharePreview>
  );
};

export default ShareReadingScreen;
