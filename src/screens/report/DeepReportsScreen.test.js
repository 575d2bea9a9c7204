import { screen } from "@testing-library/react-native";

import { createErrorRoute } from "../../../tests/jest/mockApi";
import { pressButton, pressControl, renderChat } from "../../../tests/jest/renderApp";
import { plusQuota, quota, user } from "../../../tests/jest/samples";

const CREATE_ROUTE = "POST /relationships/relationship-1/reports";

const openReports = async (routes) => {
  const { api } = await renderChat({ routes: { "GET /me/quota": plusQuota, ...routes } });
  await pressControl("tab", "المؤشرات");
  await pressButton(/التقرير العميق/);
  return api;
};

test.each([
  ["a free user", { "GET /me/quota": quota }],
  ["a user without consent", { "GET /me": { ...user, consentAnalysis: false } }],
])("sends no request for %s", async (_title, routes) => {
  const api = await openReports(routes);

  await pressButton("جهّزي التقرير");

  expect(api.listBodies(CREATE_ROUTE)).toEqual([]);
});

test("a retry after a failed request repeats its requestId", async () => {
  const api = await openReports({ [CREATE_ROUTE]: createErrorRoute(500, "internal_error") });
  await pressButton("جهّزي التقرير");

  await pressButton("جهّزي التقرير");

  const [expected, actual] = api.listBodies(CREATE_ROUTE);
  expect(actual.requestId).toBe(expected.requestId);
});

test("offers Plus when the plan expired since the quota was fetched", async () => {
  const refusal = createErrorRoute(429, "quota_exceeded", { quotaKind: "reports" });
  const api = await openReports({ [CREATE_ROUTE]: refusal });
  api.routes["GET /me/quota"] = quota;

  await pressButton("جهّزي التقرير");

  expect(await screen.findByText("التقرير العميق من مزايا بلس.")).toBeOnTheScreen();
});
