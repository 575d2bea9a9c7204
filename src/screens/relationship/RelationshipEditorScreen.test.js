import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl, renderApp } from "../../../tests/jest/renderApp";
import { relationship } from "../../../tests/jest/samples";

const fillEditor = async (name, type) => {
  const result = await renderApp({ routes: { "POST /relationships": relationship } });
  await pressButton("إضافة");
  await fillField("الاسم", name);
  await pressControl("radio", type);
  return result;
};

test("a spouse defaults to the other gender", async () => {
  const { api } = await fillEditor("فيصل", "زواج");

  await pressButton("حفظ");

  expect(api.listBodies("POST /relationships")).toEqual([
    { name: "فيصل", type: "spouse", grammaticalGender: "male", birthDate: "" },
  ]);
});

test.each([
  ["blank", " \u200f", "اكتبي اسم أو لقب."],
  ["longer than 40 characters", "ن".repeat(41), /أطول من 40 حرف/],
])("refuses a name that is %s", async (_title, name, expected) => {
  const { api } = await fillEditor(name, "صداقة");

  await pressButton("حفظ");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(api.listBodies("POST /relationships")).toEqual([]);
});

test("asks before discarding unsaved changes", async () => {
  await fillEditor("فيصل", "زواج");

  await pressButton("رجوع");

  expect(await screen.findByText("نطلع بدون حفظ؟")).toBeOnTheScreen();
});
