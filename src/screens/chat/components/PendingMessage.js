import { View } from "react-native";

import AnalysisFailure from "../../../components/AnalysisFailure";
import Footnote from "../../../components/Footnote";
import TextButton from "../../../components/TextButton";
import { useTranslate } from "../../../i18n";
import { layout } from "../../../theme";
import ReadingSkeleton from "./ReadingSkeleton";
import UserMessage from "./UserMessage";

// A stored message has no error when the app was closed during its request.
const INTERRUPTED = { code: "timeout" };

const PendingMessage = ({ message, isSending, onRetry, onEdit }) => {
  const t = useTranslate();
  return (
    <View style={layout.column}>
      <UserMessage text={message.text} images={message.attachments} />
      {isSending ? (
        <ReadingSkeleton />
      ) : (
        <AnalysisFailure error={message.error ?? INTERRUPTED} onRetry={onRetry}>
          <TextButton label={t("chat.edit")} onPress={onEdit} />
          {message.attachments.some(({ id }) => id) && <Footnote text={t("chat.uploadsKept")} />}
        </AnalysisFailure>
      )}
    </View>
  );
};

export default PendingMessage;
