import { focusManager } from "@tanstack/react-query";

import { renderApp, runAndSettle } from "../../../tests/jest/renderApp";
import { plusQuota, quota } from "../../../tests/jest/samples";
import { createStoreBilling, storePurchase } from "../../../tests/jest/storeBilling";

const renewal = { receipt: "receipt-2", expiresAt: "2026-05-14T09:00:00Z" };

const renderSubscriber = () =>
  renderApp({
    services: { billing: createStoreBilling() },
    routes: { "GET /me/quota": plusQuota, "POST /purchases": plusQuota },
  });

/** Returns the uploads of a subscriber whose app returns to the foreground with purchase in the store. */
const listUploadsOnForeground = async (purchase) => {
  const { api, services } = await renderSubscriber();
  services.billing.getStatus = async () => purchase;
  await runAndSettle(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  return api.listBodies("POST /purchases");
};

test("uploads a renewal on return to the foreground", async () => {
  const actual = await listUploadsOnForeground(renewal);

  expect(actual).toEqual([{ receipt: "receipt-2" }]);
});

test("does not upload a purchase that the plan already includes", async () => {
  const actual = await listUploadsOnForeground(storePurchase);

  expect(actual).toEqual([]);
});

test("uploads a renewal when the plan expires in the foreground", async () => {
  const { api, services } = await renderSubscriber();
  services.billing.getStatus = async () => renewal;
  api.routes["GET /me/quota"] = quota;
  api.routes["POST /purchases"] = () => (api.routes["GET /me/quota"] = plusQuota);

  await runAndSettle(() => jest.advanceTimersByTime(60_000));

  expect(api.listBodies("POST /purchases")).toEqual([{ receipt: "receipt-2" }]);
});
