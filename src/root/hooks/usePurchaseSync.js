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

  useForegroundEffect(async () => {
    const purchase = await billing.getStatus().catch(() => null);
    if (purchase && !isPurchaseApplied(purchase, quota)) submitReceipt.mutate(purchase.receipt);
  });
};
