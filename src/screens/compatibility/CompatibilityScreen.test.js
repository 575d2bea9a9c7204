import { act, screen, waitFor } from "@testing-library/react-native";

import { createErrorRoute } from "../../../tests/jest/mockApi";
import { fillField, pressButton, pressControl, renderApp } from "../../../tests/jest/renderApp";

const TOKEN = "MFRGG2DFMZTWQ4LKNNWG23TP7A";
const waitingTest = {
  id: "test-1",
  context: "friends",
  status: "waiting_partner",
  linkUrl: `https://lammah.example/test/${TOKEN}`,
  expiresAt: "2027-01-15T09:00:00Z",
  createdAt: "2027-01-08T09:00:00Z",
};
const waitingRoutes = {
  "GET /compatibility-tests": { items: [waitingTest] },
  "GET /compatibility-tests/test-1": waitingTest,
};

const renderTab = async (routes) => {
  const result = await renderApp({ routes });
  await pressControl("tab", "التوافق");
  return result;
};

const submitNewTest = async () => {
  await pressButton("اختبار الأصحاب");
  for (let questionNumber = 1; questionNumber <= 12; questionNumber++) {
    await pressControl("radio", "غالبًا");
    await pressButton(questionNumber < 12 ? "التالي" : "اعتماد إجاباتي");
  }
};

test("Next is disabled until the question is answered", async () => {
  await renderTab();

  await pressButton("اختبار الأصحاب");

  expect(screen.getByRole("button", { name: "التالي" })).toBeDisabled();
});

test("Previous shows the earlier answer", async () => {
  await renderTab();
  await pressButton("اختبار الأصحاب");
  await pressControl("radio", "نادر");
  await pressButton("التالي");

  await pressButton("السابق");

  expect(screen.getByRole("radio", { name: "نادر" })).toBeChecked();
});

test("a failed submission is retried with the same answers and requestId", async () => {
  const { api } = await renderTab({
    "POST /compatibility-tests": createErrorRoute(500, "internal_error"),
  });
  await submitNewTest();
  await screen.findByText(/صار خلل عندنا/);

  await pressButton("اعتماد إجاباتي");

  const [expected, actual] = api.listBodies("POST /compatibility-tests");
  expect(actual).toEqual(expected);
  expect(actual).toEqual({
    requestId: expect.any(String),
    context: "friends",
    answers: Array(12).fill(4),
  });
});

test("a submission that succeeds after the user has left clears the saved progress", async () => {
  let resolveRequest;
  await renderTab({
    "POST /compatibility-tests": () => new Promise((resolve) => (resolveRequest = resolve)),
  });
  await submitNewTest();
  await pressButton("رجوع");
  await screen.findByText("وقفنا عند 12");

  await act(async () => resolveRequest(waitingTest));

  await waitFor(() => expect(screen.queryByText("وقفنا عند 12")).toBeNull());
});

test("a test that was deleted on another device is shown as not found", async () => {
  await renderTab({
    ...waitingRoutes,
    "GET /compatibility-tests/test-1": createErrorRoute(404, "not_found"),
  });

  await pressButton(/ننتظر الطرف الثاني/);

  expect(await screen.findByRole("heading", { name: "ما لقينا هالاختبار" })).toBeOnTheScreen();
});

test("resending a waiting test shares its link", async () => {
  const { services } = await renderTab(waitingRoutes);
  await pressButton(/ننتظر الطرف الثاني/);

  await pressButton("مشاركة الرابط");

  expect(services.links.shareText).toHaveBeenCalledWith(
    expect.stringContaining(waitingTest.linkUrl),
  );
});

test("a confirmed deletion returns to the list without the test", async () => {
  const { api } = await renderTab(waitingRoutes);
  await pressButton(/ننتظر الطرف الثاني/);
  await pressButton("خيارات");
  await pressButton("حذف الاختبار");
  api.routes["GET /compatibility-tests"] = createErrorRoute(500, "internal_error");

  await pressButton("حذف");

  expect(api.listBodies("DELETE /compatibility-tests/test-1")).toHaveLength(1);
  expect(await screen.findByText("ما فيه اختبارات للحين")).toBeOnTheScreen();
});

test.each([
  ["an expired", { status: "expired", context: "work" }, "انتهت مدة الرابط"],
  ["a used", { status: "used", context: "work" }, "الرابط مستخدم من قبل"],
  ["an own", { status: "own", context: "work", testId: "test-1" }, "هذا رابطك"],
  ["an unknown", createErrorRoute(404, "not_found"), "ما لقينا هالاختبار"],
])("%s link has its own screen", async (_name, route, expected) => {
  await renderTab({ [`GET /compatibility-links/${TOKEN}`]: route });
  await pressButton("وصلك رابط اختبار؟");
  await fillField("رابط الاختبار", waitingTest.linkUrl);

  await pressButton("فتح الاختبار");

  expect(await screen.findByRole("heading", { name: expected })).toBeOnTheScreen();
});
