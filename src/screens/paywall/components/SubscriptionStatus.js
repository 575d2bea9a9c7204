import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Gift from "lucide-react-native/icons/gift";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatDate } from "../../../utils/dates";

/** A Plus member's paid plan, and the invite reward that follows it. */
const SubscriptionStatus = ({ quota: { plan, planExpiresAt, plusExpiresAt } }) => {
  const t = useTranslate();
  return (
    <RowGroup>
      {planExpiresAt && (
        <ListRow
          icon={CalendarCheck}
          color={colors.warning}
          title={t(`paywall.plans.${plan}.status`, { date: formatDate(planExpiresAt) })}
          subtitle={t("paywall.manageHint")}
        />
      )}
      {plusExpiresAt !== planExpiresAt && (
        <ListRow
          icon={Gift}
          color={colors.rose}
          title={t("paywall.rewardStatus", { date: formatDate(plusExpiresAt) })}
          subtitle={t("paywall.rewardHint")}
        />
      )}
    </RowGroup>
  );
};

export default SubscriptionStatus;
