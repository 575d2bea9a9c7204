import { useNavigation } from "@react-navigation/native";
import Link from "lucide-react-native/icons/link";
import TimerOff from "lucide-react-native/icons/timer-off";
import Unlink from "lucide-react-native/icons/unlink";
import UserCheck from "lucide-react-native/icons/user-check";

import EmptyState from "../../../components/EmptyState";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

const ICONS = { own: Link, expired: TimerOff, used: UserCheck, unknown: Unlink };

/** Says why the user cannot answer a link. `testId` is set for their own link. */
const ClosedLink = ({ status, testId }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const action = testId
    ? {
        label: t("compatibility.link.own.action"),
        onPress: () => navigation.popTo("CompatibilityTest", { testId }),
      }
    : {
        label: t("compatibility.link.newTest"),
        onPress: () => navigation.popTo("Main", { screen: "Compatibility" }),
      };

  return (
    <EmptyState
      icon={ICONS[status]}
      color={testId ? colors.rose : colors.warning}
      title={t(`compatibility.link.${status}.title`)}
      body={t(`compatibility.link.${status}.body`)}
      action={action}
    />
  );
};

export default ClosedLink;
