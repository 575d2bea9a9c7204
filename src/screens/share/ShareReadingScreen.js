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
import { useRedactionSources } from "./hooks/useRedactionSources";
import { hideNames, hideQuotes } from "./redaction";

/** Params: a `message` that has a reading, and its `relationship`. */
const ShareReadingScreen = ({ route }) => {
  const t = useTranslate();
  const { message, relationship } = route.params;
  const { situation, evidence, nextStep = "" } = message.reading;
  const { people, conversation, isLoading } = useRedactionSources(relationship, message);
  const [areNamesHidden, setAreNamesHidden] = useState(true);
  const [areQuotesHidden, setAreQuotesHidden] = useState(true);

  const { author, quote } = evidence.find((item) => item.author === "them") ?? evidence[0];
  const redactText = (text) => {
    const visibleText = areQuotesHidden ? hideQuotes(text, conversation) : text;
    return areNamesHidden ? hideNames(visibleText, people) : visibleText;
  };
  const content = {
    themName: areNamesHidden ? getRoleLabel(relationship, t) : isolateText(relationship.name),
    situation: redactText(situation),
    nextStep: redactText(nextStep),
    quote: { author, text: areQuotesHidden ? "" : redactText(quote) },
  };

  return (
    <SharePreview
      fileName="lammah-reading"
      disclaimer={t("share.readingDisclaimer")}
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
