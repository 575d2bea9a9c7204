import { PasskeyDevice } from "../browser/PasskeyDevice";
import { test } from "./fixtures";

test("Passkeys", async ({ app, user, captureScreen }) => {
  const device = new PasskeyDevice(app);
  await app.launch({ user });
  await device.openPasskeysScreen();
  await captureScreen("passkeys-empty");
  await device.enrolPasskey();
  await app.getText("انضاف اليوم").waitFor();
  await captureScreen("passkeys");
  await app.pressButton(/^حذف /);
  await captureScreen("passkeys-remove");
  await app.restartOffline();
  await device.openPasskeysScreen();
  await captureScreen("passkeys-offline");
});

test("Passkey page", async ({ app, page, server, captureScreen }) => {
  await app.launch();
  const popup = await new PasskeyDevice(app).openPage("الدخول بمفتاح المرور");
  const pageUrl = popup.url();
  await popup.close();
  await app.getText("نكمل بالإيميل").waitFor();
  await captureScreen("passkey-fallback");
  await page.goto(pageUrl);
  await captureScreen("passkey-page");
  await server.advanceClock(1);
  await page.reload();
  await captureScreen("passkey-page-expired");
});
