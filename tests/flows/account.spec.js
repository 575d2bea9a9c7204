import { expect, test } from "../browser/fixtures";

test.beforeEach(async ({ app, user, relationship }) => {
  await user.createMessage(relationship);
  await app.launch({ user });
  await app.pressControl("tab", "الإعدادات");
});

test("acceptance 12: deleting the account signs out, and signing in again starts empty", async ({
  app,
  user,
}) => {
  await app.pressButton("حذف الحساب");
  await expect(app.getButton("حذف حسابي نهائيًا")).toBeDisabled();
  await app.fillField(/للتأكيد/, "حذف ");

  await app.pressButton("حذف حسابي نهائيًا");

  await app.getButton("الدخول بالإيميل").waitFor();
  await app.waitForStoredCache();
  expect(await app.readStorage()).toBe("{}");
  await app.signInWithCode(user.email);
  await app.completeOnboarding();
  await expect(app.getText("لكل شخص مساحته")).toBeVisible();
});

test("the app lock holds after a restart until the owner opens it", async ({ app, page }) => {
  page.once("dialog", (dialog) => dialog.accept());
  await app.pressControl("switch", "قفل التطبيق");
  await app.waitForStoredCache();
  const cancelledPrompt = page.waitForEvent("dialog").then((dialog) => dialog.dismiss());

  await page.reload();

  await cancelledPrompt;
  await expect(app.getText("لمّاح مقفل")).toBeVisible();
  await expect(app.getButton(/نورة/)).toBeHidden();
  page.once("dialog", (dialog) => dialog.accept());
  await app.pressButton("فتح لمّاح");
  await expect(app.getButton(/نورة/)).toBeVisible();
});

test("withdrawing consent keeps the readings and asks again before the next one", async ({
  app,
}) => {
  await app.pressControl("switch", "السماح بالتحليل");
  await app.pressInSheet("سحب الموافقة");
  await app.pressControl("tab", "الرئيسية");
  await app.openRelationship();

  await app.pressButton("قراءة ثانية");

  await expect(app.getText("كلامك أمانة")).toBeVisible();
});
