import { screen } from "@testing-library/react-native";

import { createErrorRoute } from "../../../tests/jest/mockApi";
import { fillField, pressButton, renderApp } from "../../../tests/jest/renderApp";
import { createToken, user } from "../../../tests/jest/samples";
import { extractCode } from "./signInInput";

const requestCode = async (routes, email = user.email) => {
  const result = await renderApp({ token: null, routes });
  await pressButton("الدخول بالإيميل");
  await fillField("الإيميل", email);
  await pressButton("إرسال الرمز");
  return result;
};

test.each([
  ["Arabic-Indic digits", "٠٤٨٢٩١"],
  ["Persian digits", "۰۴۸۲۹۱"],
  ["spaces and bidi marks", "\u200f048 291 "],
  ["the whole mail", "رمز الدخول: 048291\nالرمز صالح لمدة 10 دقايق"],
  ["a paste after typed digits", "04048291"],
])("extracts the code from %s", (_title, text) => {
  expect(extractCode(text)).toBe("048291");
});

test("normalizes the email address", async () => {
  const { api } = await requestCode({}, "\u200f Member١@Example.com ");

  expect(api.listBodies("POST /auth/codes")).toEqual([{ email: "member1@example.com" }]);
});

test("signs in as soon as the code is complete", async () => {
  await requestCode({ "POST /auth/sessions": { token: createToken(user.id), user } });

  await fillField("رمز الدخول", "048291");

  expect(await screen.findByText("وش ودّك نسوي اليوم؟")).toBeOnTheScreen();
});

test("explains and clears a wrong code", async () => {
  await requestCode({ "POST /auth/sessions": createErrorRoute(400, "invalid_code") });

  await fillField("رمز الدخول", "000000");

  expect(await screen.findByText(/الرمز مو صحيح/)).toBeOnTheScreen();
  expect(screen.getByLabelText("رمز الدخول")).toHaveDisplayValue("");
});

test("says how long a throttled request must wait", async () => {
  await requestCode({
    "POST /auth/codes": createErrorRoute(429, "rate_limited", { retryAfterSeconds: 170 }),
  });

  expect(await screen.findByText(/بعد 3 دقايق/)).toBeOnTheScreen();
});
