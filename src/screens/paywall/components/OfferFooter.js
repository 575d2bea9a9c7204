import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Gift from "lucide-react-native/icons/gift";
import RotateCw from "lucide-react-native/icons/rotate-cw";

import { useIsOnline } from "../../../api/connectivity";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import Skeleton from "../../../components/Skeleton";
import { useTranslate } from "../../../i18n";
import PlanPicker from "./PlanPicker";

const InviteOffer = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <>
      <Notice icon={Clock} title={t("paywall.notOpen")} subtitle={t("paywall.inviteHint")} />
      <Button
        icon={Gift}
        label={t("paywall.invite")}
        onPress={() => navigation.navigate("Invite")}
      />
    </>
  );
};

const PlanOffer = ({ purchase }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const { hasUploadFailed, errorText } = purchase;
  const { id, price, currencySymbol } = purchase.selectedPlan;

  return (
    <>
      {errorText && <Notice role="alert" icon={CircleAlert} title={errorText} />}
      {!hasUploadFailed && (
        <PlanPicker
          plans={purchase.plansQuery.data}
          selectedPlanId={id}
          isDisabled={purchase.isPending}
          onSelect={purchase.selectPlan}
        />
      )}
      <Button
        label={t(hasUploadFailed ? "paywall.activate" : `paywall.plans.${id}.subscribe`)}
        isLoading={purchase.isPending}
        isDisabled={!isOnline}
        onPress={hasUploadFailed ? purchase.retryUpload : purchase.purchasePlan}
      />
      <AppText variant="caption" isCentered>
        {t("paywall.terms", { price, currencySymbol, period: t(`paywall.plans.${id}.period`) })}
      </AppText>
    </>
  );
};

/** The store's plans, or the invite when it has none. */
const OfferFooter = ({ purchase }) => {
  const t = useTranslate();
  const { plansQuery, selectedPlan } = purchase;

  if (selectedPlan) return <PlanOffer purchase={purchase} />;
  if (plansQuery.data) return <InviteOffer />;
  if (plansQuery.isPaused) return null;
  if (plansQuery.isPending) return <Skeleton heights={[82, 54]} />;
  return (
    <Notice
      icon={RotateCw}
      title={t("paywall.plansFailed")}
      subtitle={t("common.retry")}
      onPress={plansQuery.refetch}
    />
  );
};

export default OfferFooter;
