import { screen } from "@testing-library/react-native";

import { createErrorRoute } from "../../../tests/jest/mockApi";
import { pressButton, renderApp } from "../../../tests/jest/renderApp";
import { quota, relationship, user } from "../../../tests/jest/samples";

test.each([
  [0, "خلصت ردود اليوم"],
  [1, "باقي رد واحد"],
  [2, "باقي ردّين"],
  [7, "باقي 7 ردود"],
  [11, "باقي 11 رد"],
  [100, "باقي 100 رد"],
])("the quota badge uses the plural form of %i", async (replies, expected) => {
  await renderApp({ routes: { "GET /me/quota": { ...quota, remaining: { replies } } } });

  expect(await screen.findByRole("button", { name: expected })).toBeOnTheScreen();
});

test.each([
  ["male", "اسأل عن موقف"],
  ["female", "اسألي عن موقف"],
])("addresses a %s user in that gender", async (grammaticalGender, expected) => {
  await renderApp({ routes: { "GET /me": { ...user, grammaticalGender } } });

  expect(await screen.findByRole("button", { name: expected })).toBeOnTheScreen();
});

test("Retry loads the relationships after a failure", async () => {
  const { api } = await renderApp({
    routes: { "GET /relationships": createErrorRoute(500, "internal_error") },
  });
  await screen.findByText("ما قدرنا نفتحها");
  api.routes["GET /relationships"] = { items: [relationship] };

  await pressButton("جرّبي مرة ثانية");

  expect(await screen.findByText(/نورة/)).toBeOnTheScreen();
});
