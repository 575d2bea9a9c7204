import { test } from "./fixtures";

test("Settings", async ({ app, user, captureScreen }) => {
  await app.launch({ user });
  await app.pressControl("tab", "الإعدادات");
  await captureScreen("settings");
  await app.pressControl("switch", "السماح بالتحليل");
  await captureScreen("settings-withdraw-consent");
});
