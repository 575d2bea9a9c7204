import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { createErrorRoute, readingRoutes } from "../../../tests/jest/mockApi";
import { fillField, pressButton, renderChat } from "../../../tests/jest/renderApp";
import { exchange, plusQuota } from "../../../tests/jest/samples";

const SEND_ROUTE = "POST /relationships/relationship-1/messages";
const UPLOAD_ROUTE = "POST /relationships/relationship-1/images";
const SWAP_ROUTE = "POST /messages/message-2/regenerations";
const failModel = createErrorRoute(503, "model_failed");

// Each test image's content is a word, which the mock server returns as its ID.
const readContent = (body) => Buffer.from(body).toString();
const acceptUpload = (body) => ({ id: readContent(body) });
const failSecondUpload = (failRequest) => (body, config) =>
  readContent(body) === "second" ? failRequest(body, config) : acceptUpload(body);

const pressAttachImages = async () => {
  await pressButton("إرفاق");
  await pressButton(/صور محادثة/);
};

const renderWithAttachments = async (routes, contents = ["first", "second"]) => {
  const result = await renderChat({
    routes: {
      "GET /me/quota": plusQuota,
      [UPLOAD_ROUTE]: acceptUpload,
      [SEND_ROUTE]: failModel,
      ...routes,
    },
  });
  result.services.imagePicker.pickImages.mockResolvedValue(
    contents.map((content) => ({ base64: btoa(content), width: 100, height: 200 })),
  );
  await pressAttachImages();
  return result;
};

const renderStoredScreenshot = () => {
  const userMessage = { ...exchange.userMessage, images: [{ id: "first", width: 1, height: 2 }] };
  const items = [exchange.assistantMessage, userMessage];
  return renderChat({
    routes: {
      ...readingRoutes,
      "GET /sessions/session-1/messages": { items },
      [SWAP_ROUTE]: () => new Promise(() => {}),
    },
  });
};

const countAttachments = () => screen.queryAllByRole("button", { name: /إزالة الصورة/ }).length;

test("a free user sees the upgrade prompt and no picker", async () => {
  const { services } = await renderChat();

  await pressAttachImages();

  expect(await screen.findByText(/تحليل صور المحادثات من مزايا بلس/)).toBeOnTheScreen();
  expect(services.imagePicker.pickImages).not.toHaveBeenCalled();
});

test("a removed attachment is not uploaded", async () => {
  const { api } = await renderWithAttachments();

  await pressButton("إزالة الصورة 1");
  await pressButton("إرسال");

  expect(api.listBodies(UPLOAD_ROUTE).map(readContent)).toEqual(["second"]);
});

test("a fourth attachment disables Send", async () => {
  await renderWithAttachments({}, ["first", "second", "third", "fourth"]);

  expect(screen.getByText(/الحد 3 صور/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "إرسال" })).toBeDisabled();
});

test("Retry repeats only the upload that failed", async () => {
  const { api } = await renderWithAttachments({ [UPLOAD_ROUTE]: failSecondUpload(failModel) });
  await pressButton("إرسال");
  api.routes[UPLOAD_ROUTE] = acceptUpload;

  await pressButton("جرّبي مرة ثانية");

  expect(api.listBodies(UPLOAD_ROUTE).map(readContent)).toEqual(["first", "second", "second"]);
  expect(api.listBodies(SEND_ROUTE)).toMatchObject([{ imageIds: ["first", "second"] }]);
});

test.each([
  ["the paywall", createErrorRoute(429, "quota_exceeded", { quotaKind: "images" })],
  ["the consent screen", createErrorRoute(403, "consent_required")],
])("attachments stay through %s", async (_title, refuseUpload) => {
  await renderWithAttachments({ [UPLOAD_ROUTE]: refuseUpload });

  await pressButton("إرسال");
  await pressButton("إغلاق");

  expect(countAttachments()).toBe(2);
});

test("text that needs support is sent alone and its attachments stay", async () => {
  const { api } = await renderWithAttachments({
    "POST /risk-checks": { needsSupport: true },
    [SEND_ROUTE]: ({ requestId }) => ({
      ...exchange,
      userMessage: { ...exchange.userMessage, requestId },
    }),
  });

  await fillField("وش صار؟", "أفكر أنتحر");
  await pressButton("إرسال");

  expect(api.listBodies(SEND_ROUTE)).toHaveLength(1);
  expect(api.listBodies(UPLOAD_ROUTE)).toEqual([]);
  expect(countAttachments()).toBe(2);
});

test("uploads that the server no longer has are reported in the composer", async () => {
  await renderWithAttachments({ [SEND_ROUTE]: createErrorRoute(409, "image_expired") });

  await pressButton("إرسال");

  expect(await screen.findByText(/ما عادت محفوظة/)).toBeOnTheScreen();
});

test("a stored image is cached in memory only", async () => {
  await renderStoredScreenshot();

  await screen.findByRole("button", { name: "الصورة 1" });

  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe("memory");
});

test("a swap shows the skeleton in place of the reading", async () => {
  const { api } = await renderStoredScreenshot();

  await pressButton("خلطنا بين الطرفين؟");
  await pressButton("تبديل وقراءة من جديد");

  expect(api.listBodies(SWAP_ROUTE)).toMatchObject([{ swapsAuthors: true }]);
  expect(screen.getByText("نقرا بين السطور…")).toBeOnTheScreen();
});
