import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useSubmitReceiptMutation } from "../../../api/quota";
import { useServices } from "../../../context/ServicesContext";
import { useErrorText } from "../../../hooks/useErrorText";
import { useTranslate } from "../../../i18n";

const REFUSAL_CODES = ["invalid_receipt", "receipt_expired", "receipt_in_use"];

/** The store's plans, and the two steps of a purchase: the store's payment, then the receipt's upload. */
export const usePurchase = () => {
  const t = useTranslate();
  const getErrorText = useErrorText();
  const { billing } = useServices();
  const [selectedPlanId, selectPlan] = useState("plus_monthly");
  const submitReceipt = useSubmitReceiptMutation();

  const plansQuery = useQuery({
    queryKey: ["billingPlans"],
    queryFn: () => billing.getPlans(),
    staleTime: 0,
    meta: { isPersisted: false },
  });

  const storeActions = {
    // A subscription that is already paid for is uploaded instead of being bought again.
    purchase: async (planId) => (await billing.getStatus()) ?? billing.purchasePlan(planId),
    restore: () => billing.restorePurchases(),
  };
  const storeRequest = useMutation({
    mutationFn: ({ action, planId }) => storeActions[action](planId),
    onMutate: () => submitReceipt.reset(),
    onSuccess: (purchase) => purchase && submitReceipt.mutate(purchase.receipt),
  });

  const action = storeRequest.variables?.action;
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const hasUploadFailed =
    submitReceipt.isError && !REFUSAL_CODES.includes(submitReceipt.error.code);

  const formatError = () => {
    if (hasUploadFailed) return t("paywall.uploadFailed");
    if (submitReceipt.isError) return getErrorText(submitReceipt.error);
    if (storeRequest.isError) return t(`paywall.storeFailed.${action}`);
    if (action === "restore" && storeRequest.data === null) return t("paywall.nothingToRestore");
    return null;
  };

  return {
    plansQuery,
    selectedPlan,
    selectPlan,
    purchasePlan: () => storeRequest.mutate({ action: "purchase", planId: selectedPlan.id }),
    restorePurchases: () => storeRequest.mutate({ action: "restore" }),
    retryUpload: () => submitReceipt.mutate(submitReceipt.variables),
    hasUploadFailed,
    isPending: storeRequest.isPending || submitReceipt.isPending,
    errorText: formatError(),
  };
};
