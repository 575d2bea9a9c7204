import Gift from "lucide-react-native/icons/gift";
import Send from "lucide-react-native/icons/send";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";

import { useInvitesQuery } from "../../../api/invites";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import NextPageButton from "../../../components/NextPageButton";
import QueryView from "../../../components/QueryView";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatRelativeDate } from "../../../utils/dates";

const BADGES = {
  sent: { icon: Send, color: colors.textMuted },
  joined: { icon: UserRoundCheck, color: colors.accent },
  rewarded: { icon: Gift, color: colors.positive },
  pastLimit: { icon: Gift, color: colors.warning },
};

const InviteRow = ({ invite: { status, inviterRewardedAt, createdAt } }) => {
  const t = useTranslate();
  const variant = status === "rewarded" && !inviterRewardedAt ? "pastLimit" : status;
  const date = formatRelativeDate(inviterRewardedAt ?? createdAt, t);
  return (
    <ListRow
      {...BADGES[variant]}
      title={t(`invite.statuses.${variant}.title`)}
      subtitle={t(`invite.statuses.${variant}.subtitle`, { date })}
    />
  );
};

const InviteList = () => {
  const t = useTranslate();
  const invitesQuery = useInvitesQuery();

  const renderInvites = (invites) =>
    invites.length === 0 ? (
      <Card variant="sunken">
        <AppText color={colors.textSecondary} isCentered>
          {t("invite.empty")}
        </AppText>
      </Card>
    ) : (
      <RowGroup>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </RowGroup>
    );

  return (
    <>
      <AppText role="heading" variant="heading">
        {t("invite.list")}
      </AppText>
      <QueryView query={invitesQuery} skeletonHeights={[64, 64]}>
        {renderInvites}
      </QueryView>
      <NextPageButton query={invitesQuery} />
    </>
  );
};

export default InviteList;
