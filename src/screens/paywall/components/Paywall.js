import Crown from "lucide-react-native/icons/crown";

import { useIsOnline } from "../../../api/connectivity";
import OfflineNotice from "../../../components/OfflineNotice";
import Screen from "../../../components/Screen";
import ScreenHeader from "../../../components/ScreenHeader";
import ScreenIntro from "../../../components/ScreenIntro";
import TextButton from "../../../components/TextButton";
import { useTranslate } from "../../../i18n";
import { colors, gradients } from "../../../theme";
import { useCloseOnSubscription } from "../hooks/useCloseOnSubscription";
import { usePurchase } from "../hooks/usePurchase";
import { formatReason, isAtPlusLimit } from "../paywallReason";
import OfferFooter from "./OfferFooter";
import PlanComparison from "./PlanComparison";
import SubscriptionStatus from "./SubscriptionStatus";

const Paywall = ({ quota, reason }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  useCloseOnSubscription(quota.plan);
  // A member whose Plus is only an invite reward can still subscribe.
  const hasOffer = quota.plan === "free" && !isAtPlusLimit(reason, quota);

  const header = (
    <ScreenHeader isModal>
      {hasOffer && purchase.selectedPlan && (
        <TextButton
          color={colors.textSecondary}
          label={t("paywall.restore")}
          isDisabled={purchase.isPending || !isOnline}
          onPress={purchase.restorePurchases}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen
      gradient={gradients.amberScreen}
      header={header}
      footer={hasOffer && <OfferFooter purchase={purchase} />}
    >
      <OfflineNotice />
      <ScreenIntro
        isCentered
        icon={Crown}
        color={colors.warning}
        title={t("paywall.title")}
        body={formatReason(reason, quota, t)}
      />
      {quota.isPlus && <SubscriptionStatus quota={quota} />}
      <PlanComparison quota={quota} />
    </Screen>
  );
};

export default Paywall;
