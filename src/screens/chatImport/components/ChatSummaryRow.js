import MessagesSquare from "lucide-react-native/icons/messages-square";

import ListRow from "../../../components/ListRow";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatDateRange } from "../../../utils/dates";
import { getChatTitle } from "../../../utils/sessions";

const ChatSummaryRow = ({ source, messageCount, range, trailing }) => {
  const t = useTranslate();
  return (
    <ListRow
      icon={MessagesSquare}
      color={colors.positive}
      title={getChatTitle({ source, messageCount }, t)}
      subtitle={formatDateRange(range.firstDay, range.lastDay)}
      trailing={trailing}
    />
  );
};

export default ChatSummaryRow;
