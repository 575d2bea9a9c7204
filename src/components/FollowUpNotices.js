import { useNavigation } from "@react-navigation/native";
import BellRing from "lucide-react-native/icons/bell-ring";

import { useDueFollowUps } from "../api/followUps";
import { useRelationship } from "../api/relationships";
import { useTranslate } from "../i18n";
import { formatRelativeDate } from "../utils/dates";
import Notice from "./Notice";

const FollowUpNotice = ({ followUp }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const relationship = useRelationship(followUp.relationshipId);
  if (!relationship) return null;
  return (
    <Notice
      icon={BellRing}
      title={t("followUp.question", { name: relationship.name })}
      subtitle={t("followUp.advisedAt", { date: formatRelativeDate(followUp.advisedAt, t) })}
      onPress={() => navigation.navigate("FollowUp", { sessionId: followUp.sessionId })}
    />
  );
};

/** The due follow-ups of one relationship, or of all without a `relationshipId`. */
const FollowUpNotices = ({ relationshipId }) =>
  useDueFollowUps()
    .filter((followUp) => !relationshipId || followUp.relationshipId === relationshipId)
    .map((followUp) => <FollowUpNotice key={followUp.sessionId} followUp={followUp} />);

export default FollowUpNotices;
