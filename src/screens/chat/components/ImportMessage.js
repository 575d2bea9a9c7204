import { useNavigation } from "@react-navigation/native";
import Scale from "lucide-react-native/icons/scale";
import Sparkle from "lucide-react-native/icons/sparkle";
import { View } from "react-native";

import { isImportRunning, useImportProgress } from "../../../api/imports";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { layout } from "../../../theme";
import { getVerdictText } from "../../card/cardText";
import ChatSummaryRow from "../../chatImport/components/ChatSummaryRow";
import ImportFailure from "../../chatImport/components/ImportFailure";
import DeleteMessageButton from "./DeleteMessageButton";

/** An import in its session: its card, and its job while that runs or after it failed. */
const ImportMessage = ({ message, relationship }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const chatImport = useImportProgress(message.chatImport);

  return (
    <View style={layout.column}>
      <RowGroup variant="accent">
        <ChatSummaryRow
          source={chatImport.source}
          messageCount={chatImport.messageCount}
          range={{ firstDay: chatImport.firstAt, lastDay: chatImport.lastAt }}
          trailing={
            <DeleteMessageButton kind="import" message={message} relationshipId={relationship.id} />
          }
        />
        <ListRow
          icon={Scale}
          title={t("card.title")}
          subtitle={getVerdictText(chatImport.card, relationship, t)}
          onPress={() => navigation.navigate("RelationshipCard", { chatImport })}
        />
        {isImportRunning(chatImport) && (
          <ListRow
            icon={Sparkle}
            title={t("chatImport.progress.running", { value: chatImport.progressPercent })}
            onPress={() => navigation.navigate("ImportProgress", { chatImport })}
          />
        )}
      </RowGroup>
      {chatImport.status === "failed" && <ImportFailure chatImport={chatImport} />}
    </View>
  );
};

export default ImportMessage;
