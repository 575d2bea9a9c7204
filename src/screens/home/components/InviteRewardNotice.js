import Gift from "lucide-react-native/icons/gift";
import X from "lucide-react-native/icons/x";

import { useDismissRewardNoticeMutation, useInviteSummaryQuery } from "../../../api/invites";
import IconButton from "../../../components/IconButton";
import Notice from "../../../components/Notice";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatDate } from "../../../utils/dates";

/** Announces new invite rewards until the user dismisses it, on any of their devices. */
const InviteRewardNotice = () => {
  const t = useTranslate();
  const showError = useErrorToast();
  const summary = useInviteSummaryQuery().data;
  const dismissNotice = useDismissRewardNoticeMutation();
  if (!summary?.unseenRewardDayCount) return null;

  return (
    <Notice
      role="alert"
      icon={Gift}
      color={colors.rose}
      title={t("invite.reward.announcement", { count: summary.unseenRewardDayCount })}
      subtitle={t("invite.reward.expiry", { date: formatDate(summary.rewardExpiresAt) })}
      trailing={
        <IconButton
          variant="plain"
          icon={X}
          label={t("common.close")}
          isLoading={dismissNotice.isPending}
          onPress={() => dismissNotice.mutate(undefined, { onError: showError })}
        />
      }
    />
  );
};

export default InviteRewardNotice;
