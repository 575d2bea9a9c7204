import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lock from "lucide-react-native/icons/lock";
import Scissors from "lucide-react-native/icons/scissors";

import { useIsOnline } from "../../../api/connectivity";
import { getDateRange } from "../../../chatExport/chatSummary";
import Button from "../../../components/Button";
import Footnote from "../../../components/Footnote";
import Notice from "../../../components/Notice";
import OfflineNotice from "../../../components/OfflineNotice";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { useImportSelection } from "../hooks/useImportSelection";
import { useStartImport } from "../hooks/useStartImport";
import ChatSummaryRow from "./ChatSummaryRow";
import DateOrderQuestion from "./DateOrderQuestion";
import ImportStep from "./ImportStep";
import ParticipantPicker from "./ParticipantPicker";
import RangePicker from "./RangePicker";

const ImportPreview = ({ chats, quota, relationshipId }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const messageLimit = (quota.isPlus ? quota.plusLimits : quota.freeLimits).importMessageCount;
  const { chat, dateOrder, people, period, upload } = useImportSelection(chats, messageLimit);
  const { startImport, isUploading } = useStartImport(relationshipId, quota);
  const messages = t("common.messages", { count: upload.messages.length });

  const footer = (
    <>
      <OfflineNotice />
      {upload.isTrimmed && (
        <Notice
          icon={Scissors}
          title={t("chatImport.preview.limitTitle", { messages })}
          subtitle={t(
            quota.isPlus ? "chatImport.preview.limitPlus" : "chatImport.preview.limitFree",
            { limit: quota.plusLimits.importMessageCount },
          )}
          onPress={
            quota.isPlus ? undefined : () => navigation.navigate("Paywall", { reason: "longChats" })
          }
        />
      )}
      {upload.isComplete && !upload.hasBothSides && (
        <Notice
          role="alert"
          icon={CircleAlert}
          color={colors.danger}
          title={t("chatImport.preview.oneSidedTitle")}
          subtitle={t("chatImport.preview.oneSidedBody")}
        />
      )}
      <Footnote isCentered icon={Lock} text={t("chatImport.preview.privacy")} />
      <Button
        label={
          upload.hasBothSides ? t("chatImport.preview.confirm", { messages }) : t("common.continue")
        }
        isDisabled={!upload.hasBothSides || !isOnline}
        isLoading={isUploading}
        onPress={() =>
          startImport({ source: chat.source, meName: people.meName, messages: upload.messages })
        }
      />
    </>
  );

  return (
    <ImportStep stepNumber={2} footer={footer}>
      <RowGroup>
        <ChatSummaryRow
          source={chat.source}
          messageCount={chat.messageCount}
          range={period.fullRange}
        />
      </RowGroup>
      {chats.length > 1 && <DateOrderQuestion chats={chats} {...dateOrder} />}
      <ParticipantPicker {...people} />
      <RangePicker
        messages={chat.messages}
        highlightedRange={getDateRange(upload.messages) ?? period.range}
        {...period}
      />
    </ImportStep>
  );
};

export default ImportPreview;
