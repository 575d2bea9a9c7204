import { getDateRange } from "../../../chatExport/chatSummary";
import AppText from "../../../components/AppText";
import Footnote from "../../../components/Footnote";
import OptionCard from "../../../components/OptionCard";
import { useTranslate } from "../../../i18n";
import { formatDateRange } from "../../../utils/dates";

/** Offers each reading of the file's dates as the period that it would mean. */
const DateOrderQuestion = ({ chats, chosenChat, chooseChat }) => {
  const t = useTranslate();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t("chatImport.preview.dateOrder")}
      </AppText>
      {chats.map((chat, index) => {
        const { firstDay, lastDay } = getDateRange(chat.messages);
        return (
          <OptionCard
            key={index}
            title={formatDateRange(firstDay, lastDay)}
            isSelected={chat === chosenChat}
            onPress={() => chooseChat(chat)}
          />
        );
      })}
      <Footnote text={t("chatImport.preview.dateOrderHint")} />
    </>
  );
};

export default DateOrderQuestion;
