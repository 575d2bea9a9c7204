import { useTranslate } from "../../i18n";
import { colors } from "../../theme";
import { formatTime } from "../../utils/dates";
import AppText from "../AppText";
import ChatBubble from "../ChatBubble";
import Sheet from "../Sheet";
import HighlightedText from "./HighlightedText";

const QuoteContextSheet = ({ evidence, authorNames, origin, onClose }) => {
  const t = useTranslate();
  const { messages, quotedIndex } = evidence.context;
  return (
    <Sheet title={t("reading.context")} body={origin} onClose={onClose}>
      {messages.map(({ author, text, sentAt }, index) => (
        <ChatBubble
          key={index}
          author={author}
          style={index === quotedIndex && { borderColor: colors[author] }}
        >
          {index === quotedIndex ? (
            <HighlightedText text={text} quote={evidence.quote} color={colors[author]} />
          ) : (
            <AppText isUserText>{text}</AppText>
          )}
          <AppText variant="caption" color={colors.textSecondary}>
            {sentAt ? `${authorNames[author]} · ${formatTime(sentAt)}` : authorNames[author]}
          </AppText>
        </ChatBubble>
      ))}
    </Sheet>
  );
};

export default QuoteContextSheet;
