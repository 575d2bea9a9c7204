import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { useToast } from "../../../context/ToastContext";
import { useTranslate } from "../../../i18n";

/** Returns to the previous screen once a plan starts, whether bought, restored or recovered. */
export const useCloseOnSubscription = (plan) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  // The cached plan that the paywall opens with can turn out to have expired.
  const [wasFree, setWasFree] = useState(false);
  if (plan === "free" && !wasFree) setWasFree(true);
  const hasSubscribed = wasFree && plan !== "free";

  const closePaywall = useEffectEvent(() => {
    showToast(t("paywall.activated"));
    navigation.goBack();
  });

  useEffect(() => {
    if (hasSubscribed && isFocused) closePaywall();
  }, [hasSubscribed, isFocused]);
};
