import { StyleSheet, View } from "react-native";

import { useMessagesQuery } from "../../api/messages";
import FollowUpNotices from "../../components/FollowUpNotices";
import { layout, spacing } from "../../theme";
import Composer from "./components/Composer";
import MessageList from "./components/MessageList";
import NewTopicIntro from "./components/NewTopicIntro";
import PendingMessage from "./components/PendingMessage";
import ThreadActions from "./components/ThreadActions";
import { useChatSession } from "./hooks/useChatSession";
import { useSendMessage } from "./hooks/useSendMessage";

const ChatScreen = ({ relationship }) => {
  const { sessionId, setIsNewTopic } = useChatSession(relationship);
  const messagesQuery = useMessagesQuery(relationship.id, sessionId);
  const sender = useSendMessage(relationship.id, sessionId, messagesQuery.data);

  const renderFooter = () => {
    if (sender.pendingMessage) {
      return (
        <PendingMessage
          message={sender.pendingMessage}
          isSending={sender.isSending}
          onRetry={sender.retryMessage}
          onEdit={sender.editMessage}
        />
      );
    }
    if (!sessionId)
      return <NewTopicIntro relationship={relationship} onResume={() => setIsNewTopic(false)} />;
    return (
      messagesQuery.data && (
        <ThreadActions
          latestMessage={messagesQuery.data[0]}
          onNewTopic={() => setIsNewTopic(true)}
        />
      )
    );
  };

  return (
    <View style={layout.fill}>
      <View style={styles.notices}>
        <FollowUpNotices relationshipId={relationship.id} />
      </View>
      <MessageList
        relationship={relationship}
        query={messagesQuery}
        pendingRequestId={sender.pendingMessage?.requestId}
        footer={renderFooter()}
      />
      <Composer
        relationshipId={relationship.id}
        isBlocked={Boolean(sender.pendingMessage)}
        onSend={sender.sendMessage}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});

export default ChatScreen;
