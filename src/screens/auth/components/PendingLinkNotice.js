import Gift from "lucide-react-native/icons/gift";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";

import Notice from "../../../components/Notice";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

/** Tells a signed-out person that the test or invite link they opened continues after sign-in. */
const PendingLinkNotice = ({ routeName }) => {
  const t = useTranslate();
  const noticesByRouteName = {
    CompatibilityLink: {
      icon: HeartHandshake,
      title: t("compatibility.link.title"),
      subtitle: t("compatibility.link.signInHint"),
    },
    InviteEntry: {
      icon: Gift,
      title: t("invite.link.title"),
      subtitle: t("invite.link.signInHint"),
    },
  };
  const notice = noticesByRouteName[routeName];
  return notice ? <Notice color={colors.rose} {...notice} /> : null;
};

export default PendingLinkNotice;
