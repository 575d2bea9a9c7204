import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

import { createErrorRoute } from "../../../tests/jest/mockApi";
import { fillField, pressButton, renderApp } from "../../../tests/jest/renderApp";

const summary = {
  code: "K7MQ4XPD",
  linkUrl: "https://lammah.example/invite/K7MQ4XPD",
  canRedeem: true,
  hasPendingReward: false,
  unseenRewardDayCount: 0,
};

const renderInviteScreen = ({ routes, shareText }) =>
  renderApp({
    routes: { "GET /invites/summary": summary, ...routes },
    services: {
      links: {
        shareText,
        onReceive: (listener) => {
          listener("lammah://invite");
          return () => {};
        },
      },
    },
  });

const submitCodeFromHome = async (text, routes) => {
  const { api } = await renderApp({ routes: { "GET /invites/summary": summary, ...routes } });
  await pressButton("عندك رمز دعوة؟");
  await fillField("رمز الدعوة أو رابطها", text);
  await pressButton("تفعيل الدعوة");
  return api.listBodies("POST /invites/redemptions");
};

test.each([
  [true, 1],
  [false, 0],
])("a share sheet that resolves to %s records %i sent invites", async (isShared, expected) => {
  const { api } = await renderInviteScreen({ shareText: async () => isShared });

  await pressButton("مشاركة الرابط");

  expect(api.listBodies("POST /invites")).toHaveLength(expected);
});

test("an invite past the reward limit says that only the friend was rewarded", async () => {
  const invite = { id: "invite-1", status: "rewarded", createdAt: "2027-01-02T09:00:00Z" };

  await renderInviteScreen({ routes: { "GET /invites": { items: [invite] } } });

  expect(await screen.findByText("وصلت الهدية لصديقك")).toBeOnTheScreen();
});

test("a typed code is normalized before it is sent", async () => {
  expect(await submitCodeFromHome(" acde ٣٤٦٧")).toEqual([{ code: "ACDE3467" }]);
});

test.each([
  ["ACDE", /ما لقينا رمز هنا/],
  ["ACDE3467 HJKM3467", /أكثر من رمز/],
])("the text %j is refused without a request", async (text, expected) => {
  expect(await submitCodeFromHome(text)).toEqual([]);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ["invite_code_unknown", /ما لقينا هالرمز/],
  ["invite_code_own", /هذا رمزك/],
  ["invite_repeated", /استخدم رمز دعوة من قبل/],
  ["invite_ineligible", /للحسابات الجديدة/],
])("%s has its own message", async (code, expected) => {
  await submitCodeFromHome("ACDE3467", {
    "POST /invites/redemptions": createErrorRoute(409, code),
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("the code field requests the platform's Latin keyboard", async () => {
  const expected = Platform.OS === "android" ? "visible-password" : "ascii-capable";
  await renderInviteScreen({});

  await pressButton(/عندك رمز دعوة؟/);

  expect(await screen.findByLabelText("رمز الدعوة أو رابطها")).toHaveProp("keyboardType", expected);
});

test("Paste reports a clipboard that cannot be read", async () => {
  getStringAsync.mockRejectedValue(new Error("read clipboard: permission denied"));
  await renderApp({ routes: { "GET /invites/summary": summary } });
  await pressButton("عندك رمز دعوة؟");

  await pressButton("لصق");

  expect(await screen.findByText(/ما لقينا نص منسوخ/)).toBeOnTheScreen();
});
