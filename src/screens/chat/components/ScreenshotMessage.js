import { StyleSheet, View } from "react-native";

import { useMessagesQuery } from "../../../api/messages";
import { spacing } from "../../../theme";
import SwapAuthorsButton from "./SwapAuthorsButton";
import UserMessage from "./UserMessage";

/** A stored user message with images. A support message has no reading to swap. */
const ScreenshotMessage = ({ message, relationship }) => {
  const messages = useMessagesQuery(relationship.id, message.sessionId).data;
  const answer = messages?.find(({ replyToId }) => replyToId === message.id);
  return (
    <View>
      <UserMessage text={message.text} images={message.images} />
      {answer?.reading && (
        <View style={styles.action}>
          <SwapAuthorsButton key={answer.reading.id} relationship={relationship} answer={answer} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  action: { alignSelf: "flex-start", marginBottom: -spacing.sm },
});

export default ScreenshotMessage;
