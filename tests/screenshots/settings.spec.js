import { test } from "./fixtures";

test("Settings", async ({ app, page, user, captureScreen }) => {
  await app.launch({ user });
  await app.pressControl("tab", "الإعدادات");
  await captureScreen("settings");
  await app.pressControl("switch", "السماح بالتحليل");
  await captureScreen("settings-withdraw-consent");
  await app.pressInSheet("سحب الموافقة");
  await app.pressControl("switch", "السماح بالتحليل");
  await captureScreen("settings-give-consent");
  await app.pressButton("إغلاق");
  for (const [name, title] of [
    ["privacy", "كيف نحفظ كلامك"],
    ["helplines", "أرقام المساعدة"],
    ["delete-account", "حذف الحساب"],
  ]) {
    await app.pressButton(title);
    await captureScreen(`settings-${name}`);
    await app.pressButton("رجوع");
  }
  page.once("dialog", (dialog) => dialog.accept());
  await app.pressControl("switch", "قفل التطبيق");
  await app.waitForStoredCache();
  await page.reload();
  await app.getText("لمّاح مقفل").waitFor();
  await captureScreen("settings-locked");
});
