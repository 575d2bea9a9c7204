import AppText from "../../../components/AppText";
import ChatBubble from "../../../components/ChatBubble";

const UserMessage = ({ message }) => (
  <ChatBubble author="me">
    <AppText selectable>{message.text}</AppText>
  </ChatBubble>
);

export default UserMessage;
