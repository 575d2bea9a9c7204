import { memo } from "react";

import SupportCard from "../../../components/support/SupportCard";
import DeleteMessageButton from "./DeleteMessageButton";
import ImportMessage from "./ImportMessage";
import ReadingCard from "./ReadingCard";
import ScreenshotMessage from "./ScreenshotMessage";
import UserMessage from "./UserMessage";

const MessageItem = ({ message, relationship }) => {
  if (message.reading)
    return <ReadingCard key={message.reading.id} message={message} relationship={relationship} />;
  if (message.chatImport) return <ImportMessage message={message} relationship={relationship} />;
  if (message.supportRisk) {
    return (
      <SupportCard
        topic={message.supportRisk}
        action={
          <DeleteMessageButton kind="support" message={message} relationshipId={relationship.id} />
        }
      />
    );
  }
  if (message.images) return <ScreenshotMessage message={message} relationship={relationship} />;
  return <UserMessage text={message.text} />;
};

export default memo(MessageItem);
