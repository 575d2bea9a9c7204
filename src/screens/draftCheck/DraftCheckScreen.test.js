import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { createErrorRoute, failConnection } from "../../../tests/jest/mockApi";
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from "../../../tests/jest/renderApp";
import { relationship, user } from "../../../tests/jest/samples";

const CREATE_ROUTE = "POST /draft-checks";
const LIST_ROUTE = "GET /draft-checks";
const DRAFT = "كالعادة نسيت";
const ADVICE = { receptionTone: "harsh", reception: "فيها لوم", calmer: "تضايقت", warmer: "فقدتك" };
const MODEL_FAILURE = { [CREATE_ROUTE]: createErrorRoute(503, "model_failed") };

/** The routes of a server that answers every draft with `result` and keeps the latest check. */
const createCheckRoutes = (result = { advice: ADVICE }) => {
  let items = [];
  return {
    [LIST_ROUTE]: () => ({ items }),
    [CREATE_ROUTE]: (input) => {
      items = [{ id: "check-1", createdAt: user.createdAt, ...input, ...result }];
      return items[0];
    },
  };
};

const renderDraftCheck = async (routes) => {
  const links = { onReceive: jest.fn(() => () => {}) };
  const { api } = await renderApp({
    routes: { ...createCheckRoutes(), ...routes },
    services: { links },
  });
  const [deliverLink] = links.onReceive.mock.lastCall;
  const pressWidget = () => runAndSettle(() => deliverLink("lammah://before-you-send"));
  await pressWidget();
  return { api, pressWidget };
};

const submitDraft = async (draft = DRAFT) => {
  await fillField("رسالتك", draft);
  await pressButton("افحصي الرسالة");
};

const listRequestIds = (api) => api.listBodies(CREATE_ROUTE).map(({ requestId }) => requestId);

test("sends the chosen relationship", async () => {
  const { api } = await renderDraftCheck();
  await pressButton("لمين الرسالة؟");
  await pressControl("radio", /نورة/);

  await submitDraft();

  expect(api.listBodies(CREATE_ROUTE)).toMatchObject([
    { draft: DRAFT, relationshipId: relationship.id },
  ]);
});

test("Retry repeats the request with the same requestId", async () => {
  const { api } = await renderDraftCheck(MODEL_FAILURE);
  await submitDraft();

  await pressButton("جرّبي مرة ثانية");

  const [expected, actual] = api.listBodies(CREATE_ROUTE);
  expect(actual).toEqual(expected);
});

test("a draft that was changed after a failure gets a new requestId", async () => {
  const { api } = await renderDraftCheck(MODEL_FAILURE);
  await submitDraft();

  await pressButton("تعديل وفحص من جديد");
  await submitDraft("براحتك");

  expect(new Set(listRequestIds(api)).size).toBe(2);
});

test("Retry gets a new requestId when the earlier result was deleted", async () => {
  const { api } = await renderDraftCheck({ [CREATE_ROUTE]: createErrorRoute(404, "not_found") });
  await submitDraft();

  await pressButton("جرّبي مرة ثانية");

  expect(new Set(listRequestIds(api)).size).toBe(2);
});

test("shows the stored result when only the response was lost", async () => {
  const routes = createCheckRoutes();
  await renderDraftCheck({
    ...routes,
    [CREATE_ROUTE]: (input, config) => failConnection(routes[CREATE_ROUTE](input), config),
  });

  await submitDraft();

  expect(await screen.findByText(ADVICE.calmer)).toBeOnTheScreen();
});

test("a support message replaces the rewrites", async () => {
  await renderDraftCheck(createCheckRoutes({ supportRisk: "self_harm" }));

  await submitDraft();

  expect(await screen.findByRole("button", { name: /937/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /نسخ/ })).toBeNull();
});

test("keeps an overlong pasted draft whole and does not submit it", async () => {
  const expected = "ع".repeat(2001);
  getStringAsync.mockResolvedValue(expected);
  await renderDraftCheck();

  await pressButton("لصق");

  expect(screen.getByLabelText("رسالتك")).toHaveDisplayValue(expected);
  expect(screen.getByRole("button", { name: "افحصي الرسالة" })).toBeDisabled();
});

test("Paste reports an empty clipboard", async () => {
  getStringAsync.mockResolvedValue("");
  await renderDraftCheck();

  await pressButton("لصق");

  expect(await screen.findByText(/ما لقينا نص منسوخ/)).toBeOnTheScreen();
});

test("Edit returns the checked draft to the field", async () => {
  await renderDraftCheck();
  await submitDraft();

  await pressButton("تعديل وفحص من جديد");

  expect(screen.getByLabelText("رسالتك")).toHaveDisplayValue(DRAFT);
});

test("the latest check can be reopened after starting a new message", async () => {
  await renderDraftCheck();
  await submitDraft();
  await pressButton("رسالة جديدة");

  await pressButton(/آخر فحص/);

  expect(screen.getByText(ADVICE.warmer)).toBeOnTheScreen();
});

test("the widget replaces a result with an empty field", async () => {
  const { pressWidget } = await renderDraftCheck();
  await submitDraft();

  await pressWidget();

  expect(screen.getByLabelText("رسالتك")).toHaveDisplayValue("");
});

test("the widget keeps unchecked text", async () => {
  const { pressWidget } = await renderDraftCheck();
  await fillField("رسالتك", DRAFT);
  await pressControl("tab", "الرئيسية");

  await pressWidget();

  expect(screen.getByLabelText("رسالتك")).toHaveDisplayValue(DRAFT);
});

test("the first signed-in launch sets widgetReady", async () => {
  const { api } = await renderApp({ routes: { "GET /me": { ...user, widgetReady: false } } });

  expect(api.listBodies("PATCH /me")).toEqual([{ widgetReady: true }]);
});
