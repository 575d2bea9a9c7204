import Briefcase from "lucide-react-native/icons/briefcase";
import Clock from "lucide-react-native/icons/clock";
import HandHeart from "lucide-react-native/icons/hand-heart";
import Heart from "lucide-react-native/icons/heart";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Phone from "lucide-react-native/icons/phone";
import Signpost from "lucide-react-native/icons/signpost";
import Tent from "lucide-react-native/icons/tent";
import UsersRound from "lucide-react-native/icons/users-round";
import Wallet from "lucide-react-native/icons/wallet";

import { questionnaires } from "../../i18n/ar";
import { colors } from "../../theme";

export const CONTEXT_BADGES = {
  couple: { icon: Heart, color: colors.rose },
  friends: { icon: UsersRound, color: colors.accent },
  family: { icon: House, color: colors.positive },
  work: { icon: Briefcase, color: colors.warning },
};

export const TOPIC_ICONS = {
  affection: Heart,
  conflict: MessagesSquare,
  contact: Phone,
  decisions: Signpost,
  duties: ListChecks,
  money: Wallet,
  outings: Tent,
  privacy: Lock,
  support: HandHeart,
  time: Clock,
  visits: House,
};

/** Lists the questions in the order of questionnaires.json, which is the order that the server scores. */
export const listQuestions = (context) =>
  Object.entries(questionnaires[context]).flatMap(([topic, { statements }]) =>
    statements.map((_statement, index) => ({
      topic,
      statementKey: `questionnaires.${context}.${topic}.statements.${index}`,
    })),
  );

/** Returns a key of `compatibility.result.verdicts`. Two sets of random answers score about 60. */
export const getVerdictKey = (score) => {
  if (score >= 90) return "veryHigh";
  if (score >= 75) return "high";
  return score >= 55 ? "medium" : "low";
};
