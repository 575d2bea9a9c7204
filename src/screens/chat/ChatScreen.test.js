import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { createErrorRoute, readingRoutes } from "../../../tests/jest/mockApi";
import { fillField, pressButton, pressControl, renderChat } from "../../../tests/jest/renderApp";
import { exchange, user } from "../../../tests/jest/samples";
import EvidenceQuote from "../../components/evidence/EvidenceQuote";

jest.mock("../../components/evidence/EvidenceQuote", () =>
  jest.fn(jest.requireActual("../../components/evidence/EvidenceQuote").default),
);

const SEND_ROUTE = "POST /relationships/relationship-1/messages";
const TEXT = "ما ردّت من أمس";
const MODEL_FAILURE = { [SEND_ROUTE]: createErrorRoute(503, "model_failed") };

const sendText = async () => {
  await fillField("وش صار؟", TEXT);
  await pressButton("إرسال");
};

const createSupportRoutes = (country) => ({
  ...readingRoutes,
  "GET /me": { ...user, country },
  "GET /sessions/session-1/messages": {
    items: [{ ...exchange.assistantMessage, reading: undefined, supportRisk: "violence" }],
  },
});

test("copies the suggested reply", async () => {
  await renderChat({ routes: readingRoutes });

  await pressButton("نسخ الرد");

  expect(setStringAsync).toHaveBeenCalledWith("الخميس القهوة عليّ.");
});

test("sends the chosen help style", async () => {
  const { api } = await renderChat({ routes: MODEL_FAILURE });
  await pressButton(/أسلوب المساعدة/);
  await pressControl("radio", /فضفضة/);

  await sendText();

  expect(api.listBodies(SEND_ROUTE)).toMatchObject([{ text: TEXT, helpStyle: "vent" }]);
});

test("shows a skeleton while the reading is pending", async () => {
  await renderChat({ routes: { [SEND_ROUTE]: () => new Promise(() => {}) } });

  await sendText();

  expect(await screen.findByText("نقرا بين السطور…")).toBeOnTheScreen();
});

test("Retry repeats the request with the same requestId", async () => {
  const { api } = await renderChat({ routes: MODEL_FAILURE });
  await sendText();

  await pressButton("جرّبي مرة ثانية");

  const [expected, actual] = api.listBodies(SEND_ROUTE);
  expect(actual).toEqual(expected);
});

test("throttling does not open the paywall", async () => {
  await renderChat({ routes: { [SEND_ROUTE]: createErrorRoute(429, "rate_limited") } });

  await sendText();

  expect(await screen.findByText(/المحاولات كثيرة/)).toBeOnTheScreen();
  expect(screen.queryByText("لمّاح بلس")).toBeNull();
});

test("keeps text over the limit whole and disables Send", async () => {
  await renderChat();

  await fillField("وش صار؟", "ع".repeat(4001));

  expect(screen.getByText("4,001/4,000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "إرسال" })).toBeDisabled();
});

test("typing re-renders no reading card", async () => {
  await renderChat({ routes: readingRoutes });
  await screen.findByText("الأقرب إنها عاتبة.");
  EvidenceQuote.mockClear();

  await fillField("وش صار؟", TEXT);

  expect(EvidenceQuote).not.toHaveBeenCalled();
});

test("a support message dials the helpline of the user's country", async () => {
  const { services } = await renderChat({ routes: createSupportRoutes("QA") });

  await pressButton(/اتصال: مركز أمان/);

  expect(services.links.openUrl).toHaveBeenCalledWith("tel:919");
});

test("a support message outside the Gulf gives guidance and no number", async () => {
  await renderChat({ routes: createSupportRoutes("other") });

  expect(await screen.findByText(/رقم الطوارئ في البلد/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /اتصال:/ })).toBeNull();
});

test("with consent off, Send opens the consent screen and uploads nothing", async () => {
  const { api } = await renderChat({ routes: { "GET /me": { ...user, consentAnalysis: false } } });

  await sendText();

  expect(screen.getByText("كلامك أمانة")).toBeOnTheScreen();
  expect(api.listBodies(SEND_ROUTE)).toEqual([]);
});
