import { screen } from "@testing-library/react-native";

import { createErrorRoute } from "../../../tests/jest/mockApi";
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderChat,
  runAndSettle,
} from "../../../tests/jest/renderApp";
import { plusQuota, quota } from "../../../tests/jest/samples";
import { createStoreBilling, storePurchase } from "../../../tests/jest/storeBilling";

const SUBSCRIBE_LABEL = "اشتركي شهريًا";
const rewardQuota = { ...plusQuota, plan: "free", planExpiresAt: undefined };

const renderPaywall = async ({ billing = createStoreBilling(), routes } = {}) => {
  const result = await renderApp({
    services: { billing },
    routes: { "POST /purchases": plusQuota, ...routes },
  });
  await pressButton(/^باقي/);
  return result;
};

const renderRefusal = async (quotaKind, currentQuota) => {
  await renderChat({
    services: { billing: createStoreBilling() },
    routes: {
      "GET /me/quota": currentQuota,
      "POST /relationships/relationship-1/messages": createErrorRoute(429, "quota_exceeded", {
        quotaKind,
      }),
    },
  });
  await fillField("وش صار؟", "ردّت: عادي تعودت");
  await pressButton("إرسال");
};

test("the production Billing offers the invite instead of a plan", async () => {
  await renderApp();

  await pressButton(/^باقي/);

  expect(await screen.findByText("الاشتراكات ما فتحت للحين")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "دعوة صديق" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /اشتركي|استعادة/ })).toBeNull();
});

test("the comparison lists export as a Plus feature", async () => {
  await renderPaywall();

  expect(screen.getByLabelText("التصدير: مجاني غير متوفر، بلس متوفر")).toBeOnTheScreen();
});

test.each([
  ["images", "تحليل صور المحادثات من مزايا بلس."],
  ["reports", "التقرير العميق من مزايا بلس."],
])("tells a free user that %s are locked", async (quotaKind, expected) => {
  await renderRefusal(quotaKind, quota);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ["a plan", plusQuota],
  ["an invite reward", rewardQuota],
])("shows the reset time and no offer at the limit of %s", async (_title, currentQuota) => {
  await renderRefusal("images", currentQuota);

  expect(await screen.findByText(/^خلصت صور اليوم، وترجع الساعة \d/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: SUBSCRIBE_LABEL })).toBeNull();
});

test("shows a subscriber the plan and its end date, and no offer", async () => {
  await renderPaywall({ routes: { "GET /me/quota": plusQuota } });

  expect(screen.getByText(/^اشتراك شهري لين 14 أبريل/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: SUBSCRIBE_LABEL })).toBeNull();
});

test("offers the plans during an invite reward", async () => {
  await renderPaywall({ routes: { "GET /me/quota": rewardQuota } });

  expect(screen.getByText(/^هدية الدعوة لين 14 أبريل/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
});

test("buys the selected plan and uploads its receipt", async () => {
  const { api, services } = await renderPaywall();

  await pressControl("radio", /أسبوعي/);
  await pressButton("اشتركي أسبوعيًا");

  expect(services.billing.purchasePlan).toHaveBeenCalledWith("plus_weekly");
  expect(api.listBodies("POST /purchases")).toEqual([{ receipt: storePurchase.receipt }]);
});

test("closes after a purchase that follows an expiry on the open paywall", async () => {
  const { api } = await renderPaywall({ routes: { "GET /me/quota": plusQuota } });
  api.routes["GET /me/quota"] = quota;
  api.routes["POST /purchases"] = () => (api.routes["GET /me/quota"] = plusQuota);
  await runAndSettle(() => jest.advanceTimersByTime(60_000));

  await pressButton(SUBSCRIBE_LABEL);

  expect(screen.queryByRole("heading", { name: "لمّاح بلس" })).toBeNull();
});

test("retries a failed upload without a second payment", async () => {
  const { api, services } = await renderPaywall({
    routes: { "POST /purchases": createErrorRoute(500, "internal_error") },
  });
  await pressButton(SUBSCRIBE_LABEL);

  await pressButton("تفعيل الاشتراك");

  expect(api.listBodies("POST /purchases")).toHaveLength(2);
  expect(services.billing.purchasePlan).toHaveBeenCalledTimes(1);
});

test("takes no payment while the store's subscription serves another account", async () => {
  const { services } = await renderPaywall({
    billing: createStoreBilling({ getStatus: async () => storePurchase }),
    routes: { "POST /purchases": createErrorRoute(409, "receipt_in_use") },
  });

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(/مربوط بحساب ثاني/)).toBeOnTheScreen();
  expect(services.billing.purchasePlan).not.toHaveBeenCalled();
});

test("Restore says when the store has no subscription", async () => {
  await renderPaywall();

  await pressButton("استعادة الاشتراك");

  expect(await screen.findByText(/ما لقينا اشتراك/)).toBeOnTheScreen();
});

test("Retry loads the plans after a store failure", async () => {
  const billing = createStoreBilling();
  billing.getPlans.mockRejectedValueOnce(new Error("store is unreachable"));
  await renderPaywall({ billing });

  await pressButton(/ما قدرنا نجيب الأسعار/);

  expect(await screen.findByRole("radio", { name: /39\.99/ })).toBeChecked();
});
