import { plusQuota } from "./samples";

export const storePurchase = { receipt: "receipt-1", expiresAt: plusQuota.planExpiresAt };

/**
 * Returns a store with two plans and no subscription, whose purchases succeed.
 *
 * @returns {import("../../src/services/billing").Billing}
 */
export const createStoreBilling = (overrides) => ({
  getPlans: jest.fn(async () => [
    { id: "plus_weekly", price: "14.99", currencySymbol: "SAR" },
    { id: "plus_monthly", price: "39.99", currencySymbol: "SAR" },
  ]),
  purchasePlan: jest.fn(async () => storePurchase),
  restorePurchases: async () => null,
  getStatus: async () => null,
  ...overrides,
});
