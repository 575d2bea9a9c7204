import { billing } from "./billing";

test("offers no plans", async () => {
  expect(await billing.getPlans()).toEqual([]);
});

test("rejects a purchase", async () => {
  await expect(billing.purchasePlan("plus_weekly")).rejects.toThrow("no store is connected");
});

test.each(["getStatus", "restorePurchases"])("%s finds no subscription", async (methodName) => {
  expect(await billing[methodName]()).toBeNull();
});
