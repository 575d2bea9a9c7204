import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { View } from "react-native";

import { useFollowUpsQuery } from "../../../api/followUps";
import TextButton from "../../../components/TextButton";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import NotificationPrompt from "./NotificationPrompt";

/** What follows the last message of the current session. */
const ThreadActions = ({ sessionId, onNewTopic }) => {
  const t = useTranslate();
  const hasFutureFollowUp = useFollowUpsQuery().data?.items.some(
    (followUp) => followUp.sessionId === sessionId && !followUp.isDue,
  );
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
