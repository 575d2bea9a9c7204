import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { View } from "react-native";

import { useFollowUpsQuery } from "../../../api/followUps";
import TextButton from "../../../components/TextButton";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import NotificationPrompt from "./NotificationPrompt";

/** What follows the last message of the current session. */
const ThreadActions = ({ latestMessage, onNewTopic }) => {
  const t = useTranslate();
  const isFollowUpDue = useFollowUpsQuery().data?.items.some(
    ({ sessionId, isDue }) => isDue && sessionId === latestMessage?.sessionId,
  );
  // The query lists a new follow-up one refetch later. A prompt that late would displace the reading.
  const hasFutureFollowUp = Boolean(latestMessage?.reading?.nextStep) && !isFollowUpDue;
  return (
    <View style={layout.tightColumn}>
      {hasFutureFollowUp && <NotificationPrompt />}
      <TextButton
        icon={MessageSquarePlus}
        color={colors.textSecondary}
        label={t("chat.newTopic")}
        onPress={onNewTopic}
      />
    </View>
  );
};

export default ThreadActions;
