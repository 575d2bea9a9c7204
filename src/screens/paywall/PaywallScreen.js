import Crown from "lucide-react-native/icons/crown";

import { useQuotaQuery } from "../../api/quota";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import ScreenIntro from "../../components/ScreenIntro";
import { useTranslate } from "../../i18n";
import { colors, gradients } from "../../theme";
import { formatTime } from "../../utils/dates";
import PlanComparison from "./components/PlanComparison";

// The reset is at another hour for one day after the time zone changes.
const formatResetTime = (resetsAt, t) =>
  new Date(resetsAt).getHours() === 0 ? t("paywall.midnight") : formatTime(resetsAt);

/** The `reason` param is the exhausted quota kind or another key of `paywall.reasons`. */
const PaywallScreen = ({ route }) => {
  const t = useTranslate();
  return (
    <Screen gradient={gradients.amberScreen} header={<ScreenHeader isModal />}>
      <QueryView query={useQuotaQuery()} skeletonHeights={[160, 260]}>
        {(quota) => (
          <>
            <ScreenIntro
              isCentered
              icon={Crown}
              color={colors.warning}
              title={t("paywall.title")}
              body={t(`paywall.reasons.${route.params.reason}`, {
                time: formatResetTime(quota.resetsAt, t),
              })}
            />
            <PlanComparison quota={quota} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default PaywallScreen;
