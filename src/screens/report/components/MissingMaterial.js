import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import Sprout from "lucide-react-native/icons/sprout";

import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import RowGroup from "../../../components/RowGroup";
import { useStartAnalysis } from "../../../hooks/useStartAnalysis";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

/** The two ways to give a report enough material. */
const MissingMaterial = ({ relationshipId, minMessageCount, missingSituationCount }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const startAnalysis = useStartAnalysis();

  return (
    <>
      <Notice
        role="alert"
        icon={Sprout}
        title={t("report.missing.title")}
        subtitle={t("report.missing.body")}
      />
      <RowGroup>
        <ListRow
          icon={FileUp}
          color={colors.positive}
          title={t("chatImport.title")}
          subtitle={t("report.missing.messages", {
            messages: t("common.messages", { count: minMessageCount }),
          })}
          onPress={() => startAnalysis("ImportChat", relationshipId)}
        />
        <ListRow
          icon={MessageSquarePlus}
          title={t("home.ask")}
          subtitle={t("report.missing.situations", { count: missingSituationCount })}
          onPress={() => navigation.popTo("Relationship", { relationshipId, screen: "Chat" })}
        />
      </RowGroup>
    </>
  );
};

export default MissingMaterial;
