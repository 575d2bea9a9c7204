import { useEffect, useEffectEvent, useRef } from "react";

import { useQuotaQuery, useSubmitReceiptMutation } from "../../api/quota";
import { useServices } from "../../context/ServicesContext";
import { useForegroundEffect } from "./useForegroundEffect";

const isPurchaseApplied = (purchase, quota) =>
  Boolean(quota?.planExpiresAt) &&
  Date.parse(quota.planExpiresAt) >= Date.parse(purchase.expiresAt);

/**
 * Sends the server a renewal, or a purchase whose upload failed. A failure is retried at the next
 * return to the foreground.
 */
export const usePurchaseSync = () => {
  const { billing } = useServices();
  const quota = useQuotaQuery().data;
  const submitReceipt = useSubmitReceiptMutation();

  const uploadPurchase = async () => {
    const purchase = await billing.getStatus().catch(() => null);
    if (purchase && !isPurchaseApplied(purchase, quota)) submitReceipt.mutate(purchase.receipt);
  };
  useForegroundEffect(uploadPurchase);

  // A billing period can also end while the app stays in the foreground.
  const hasPlan = Boolean(quota?.planExpiresAt);
  const hadPlan = useRef(hasPlan);
  const uploadRenewal = useEffectEvent(uploadPurchase);
  useEffect(() => {
    if (hadPlan.current && !hasPlan) uploadRenewal();
    hadPlan.current = hasPlan;
  }, [hasPlan]);
};
