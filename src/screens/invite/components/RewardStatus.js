import { useNavigation } from "@react-navigation/native";
import Gift from "lucide-react-native/icons/gift";
import Hourglass from "lucide-react-native/icons/hourglass";
import Ticket from "lucide-react-native/icons/ticket";

import Notice from "../../../components/Notice";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatDate } from "../../../utils/dates";

/** The user's own rewards: one that is running, one that awaits an analysis, or one still to claim. */
const RewardStatus = ({ summary: { rewardExpiresAt, hasPendingReward, canRedeem } }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <>
      {rewardExpiresAt && (
        <Notice
          icon={Gift}
          color={colors.positive}
          title={t("invite.reward.active")}
          subtitle={t("invite.reward.expiry", { date: formatDate(rewardExpiresAt) })}
        />
      )}
      {hasPendingReward && (
        <Notice
          icon={Hourglass}
          color={colors.rose}
          title={t("invite.reward.pending")}
          subtitle={t("invite.reward.pendingBody")}
        />
      )}
      {canRedeem && (
        <Notice
          icon={Ticket}
          color={colors.rose}
          title={t("invite.entry.title")}
          subtitle={t("invite.entry.body")}
          onPress={() => navigation.navigate("InviteEntry")}
        />
      )}
    </>
  );
};

export default RewardStatus;
