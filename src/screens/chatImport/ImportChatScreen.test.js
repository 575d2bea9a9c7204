import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, renderApp } from "../../../tests/jest/renderApp";
import { plusQuota } from "../../../tests/jest/samples";

const MY_LINE = "[14/03/2026, 21:05:09] سارة: هلا\n";
const THEIR_LINE = "[14/03/2026, 21:06:09] ريم: هلا بك\n";

const pickFile = async (text, { byteCount = text.length, routes } = {}) => {
  const file = {
    byteCount,
    readBytes: jest.fn(async () => new TextEncoder().encode(text)),
    deleteCopy: jest.fn(),
  };
  await renderApp({
    routes,
    services: { chatFiles: { pickFile: async () => file } },
  });
  await pressButton("استيراد محادثة");
  await pressButton(/نورة/);
  await pressButton("اختيار ملف");
  return file;
};

test.each([
  ["one participant", MY_LINE, "الكلام من طرف واحد"],
  ["only media", "14/03/2026, 21:05 - سارة: <Media omitted>", "ما فيها رسايل نصية"],
  ["a Telegram account", '{"chats":{"list":[]}}', "هذا تصدير للحساب كله"],
  ["Telegram HTML", '<div class="page_wrap">', "الملف بصيغة HTML"],
])("explains an export of %s", async (_title, text, expected) => {
  await pickFile(text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("refuses a file over 100 MB without reading it", async () => {
  const file = await pickFile(MY_LINE, { byteCount: 200_000_000 });

  expect(await screen.findByText(/الملف أكبر/)).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("deletes the picked copy", async () => {
  const file = await pickFile(MY_LINE + THEIR_LINE);

  await screen.findByText("رسالتين من واتساب");
  expect(file.deleteCopy).toHaveBeenCalled();
});

test("tells a free user that only the latest 500 messages are read", async () => {
  await pickFile((MY_LINE + THEIR_LINE).repeat(300));

  await pressControl("radio", /سارة/);

  expect(screen.getByText("بنقرا آخر 500 رسالة")).toBeOnTheScreen();
});

test("offers a Plus user the whole of a longer chat", async () => {
  await pickFile((MY_LINE + THEIR_LINE).repeat(300), { routes: { "GET /me/quota": plusQuota } });

  await pressControl("radio", /سارة/);

  expect(screen.getByRole("button", { name: "موافقة، حلّل 600 رسالة" })).toBeEnabled();
});

test("preselects the name of the previous import", async () => {
  await pickFile(MY_LINE + THEIR_LINE, {
    routes: { "GET /imports": { items: [{ meName: "سارة" }] } },
  });

  expect(await screen.findByRole("radio", { name: /سارة/ })).toBeChecked();
});
