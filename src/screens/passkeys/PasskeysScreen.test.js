import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, renderApp } from "../../../tests/jest/renderApp";

const passkey = { id: "passkey-1", deviceName: "iPhone", createdAt: "2026-03-14T09:00:00Z" };

const renderPasskeys = async (requestGrant) => {
  const result = await renderApp({
    services: { passkeyBrowser: { requestGrant } },
    routes: { "GET /passkeys": { items: [passkey] } },
  });
  await pressControl("tab", "الإعدادات");
  await pressButton(/مفاتيح المرور/);
  return result;
};

test("a cancelled enrolment stores nothing and shows no error", async () => {
  const { api } = await renderPasskeys(() => Promise.reject({ code: "passkey_cancelled" }));

  await pressButton("إضافة مفتاح مرور");

  expect(api.listBodies("POST /passkeys")).toEqual([]);
  expect(screen.queryByText(/صار خلل/)).toBeNull();
});

test("an enrolment on an unsupported phone names the cause", async () => {
  await renderPasskeys(() => Promise.reject({ code: "passkey_unsupported" }));

  await pressButton("إضافة مفتاح مرور");

  expect(screen.getByText(/ما يدعم مفاتيح المرور/)).toBeOnTheScreen();
});

test("a passkey is deleted only after confirmation", async () => {
  const { api } = await renderPasskeys();
  await pressButton(/^حذف .iPhone/);
  expect(api.listBodies("DELETE /passkeys/passkey-1")).toHaveLength(0);

  await pressButton("حذف");

  expect(api.listBodies("DELETE /passkeys/passkey-1")).toHaveLength(1);
});
