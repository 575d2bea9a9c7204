import { screen } from "@testing-library/react-native";

import { createErrorRoute, failConnection } from "../../../tests/jest/mockApi";
import { pressButton, renderApp } from "../../../tests/jest/renderApp";
import { relationship, user } from "../../../tests/jest/samples";

const SAVE_ROUTE = "PUT /relationships/relationship-1";
const LIBRA_USER = { "GET /me": { ...user, birthDate: "1995-10-01" } };
const LEO_RELATIONSHIP = { ...relationship, birthDate: "1993-08-02" };

const renderHoroscope = async (routes) => {
  const result = await renderApp({ routes });
  await pressButton("الأبراج");
  return result;
};

test.each([
  ["without my birth date", { "GET /me": user }, "وش برجك؟"],
  ["without a relationship", { "GET /relationships": { items: [] } }, "مع مين نشوف توافقك؟"],
  ["without their birth date", {}, "إضافة تاريخ ميلادها"],
  [
    "after an error",
    { "GET /relationships": createErrorRoute(500, "internal_error") },
    "ما قدرنا نفتحها",
  ],
  ["with both signs", { "GET /relationships": { items: [LEO_RELATIONSHIP] } }, "هوا يشعل النار"],
])("carries the entertainment label %s", async (_title, routes, expected) => {
  await renderHoroscope({ ...LIBRA_USER, ...routes });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByText("للتسلية فقط")).toBeOnTheScreen();
});

test("saving their birth date keeps the relationship's other fields", async () => {
  const { api } = await renderHoroscope({ ...LIBRA_USER, [SAVE_ROUTE]: LEO_RELATIONSHIP });

  await pressButton("إضافة تاريخ ميلادها");
  await pressButton("تم");

  expect(api.listBodies(SAVE_ROUTE)).toEqual([
    { name: "نورة", type: "friend", grammaticalGender: "female", birthDate: "1995-01-01" },
  ]);
});

test("a date that cannot be saved still shows its sign, with a message", async () => {
  await renderHoroscope({ "PATCH /me": failConnection });

  await pressButton("إضافة تاريخ ميلادي");
  await pressButton("تم");

  expect(screen.getByText("الجدي")).toBeOnTheScreen();
  expect(screen.getByText(/ما قدرنا نحفظ التاريخ/)).toBeOnTheScreen();
});
