/**
 * @typedef {object} BillingPlan
 * @property {"plus_weekly" | "plus_monthly"} id
 * @property {string} price The amount as the store formats it.
 * @property {string} currencySymbol
 */

/**
 * The current billing period of the store account's subscription.
 *
 * @typedef {object} StorePurchase
 * @property {string} receipt Opaque to the app. The server's PurchaseVerifier reads it.
 * @property {string} expiresAt An ISO 8601 time.
 */

/**
 * @typedef {object} Billing
 * @property {() => Promise<BillingPlan[]>} getPlans
 * @property {(planId: BillingPlan["id"]) => Promise<StorePurchase | null>} purchasePlan Resolves to
 *   null when the user cancels, and rejects when the payment fails.
 * @property {() => Promise<StorePurchase | null>} restorePurchases Can ask for the store's password.
 * @property {() => Promise<StorePurchase | null>} getStatus Never prompts. Resolves to null when no
 *   subscription is active.
 */

/**
 * No store is connected, so nothing is on sale.
 *
 * @type {Billing}
 */
export const billing = {
  getPlans: async () => [],
  purchasePlan: async (planId) => {
    throw new Error(`purchase plan ${planId}: no store is connected`);
  },
  restorePurchases: async () => null,
  getStatus: async () => null,
};
