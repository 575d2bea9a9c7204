import axios from "axios";

const PLANS = [
  { id: "plus_weekly", price: "14.99", currencySymbol: "ر.س" },
  { id: "plus_monthly", price: "39.99", currencySymbol: "ر.س" },
];

/**
 * A Billing on the dev server's fake store, which shares the server's clock. `purchaseOutcome` is
 * "succeed", "cancel" or "fail".
 */
export const createFakeBilling = (apiUrl) => {
  const subscriptionUrl = `${apiUrl}/dev/subscription`;
  const state = { purchaseOutcome: "succeed", hasPlans: true };
  const getStatus = async () => (await axios.get(subscriptionUrl)).data;

  return {
    state,
    /** Advances the server's clock to the end of the subscription. */
    expireSubscription: () => axios.delete(subscriptionUrl),

    getPlans: async () => (state.hasPlans ? PLANS : []),
    purchasePlan: async (planId) => {
      if (state.purchaseOutcome === "cancel") return null;
      if (state.purchaseOutcome === "fail") throw new Error(`purchase plan ${planId}: declined`);
      return (await axios.post(subscriptionUrl, { planId })).data;
    },
    restorePurchases: getStatus,
    getStatus,
  };
};
