import { SITUATION } from "../browser/DevServer";
import { expect, test } from "../browser/fixtures";

test.beforeEach(async ({ app, user, relationship }) => {
  await user.createMessage(relationship);
  await app.launch({ user });
  await app.getText("نورة").waitFor();
});

test("acceptance 11: offline, History loads from the cache and analysis is disabled with a message", async ({
  app,
}) => {
  await app.restartOffline();
  await app.openRelationship();
  await app.fillField("وش صار؟", "طيب والحين؟");

  await expect(app.getButton("إرسال")).toBeDisabled();
  await expect(app.getText("ما فيه اتصال")).toBeVisible();
  await app.pressControl("tab", "السجل");
  await app.pressButton(/ننتظر وش صار/);
  await expect(app.getText("الأقرب إنها عاتبة")).toBeVisible();
});

test("a draft survives an offline restart and can be sent once the server is back", async ({
  app,
}) => {
  await app.openRelationship();
  await app.fillField("وش صار؟", "طيب والحين؟");
  await app.restartOffline();
  await app.openRelationship();
  await app.getText("ما فيه اتصال").waitFor();

  app.isOffline = false;
  await app.pressButton("إرسال");

  await expect(app.getButton("نسخ الرد")).toHaveCount(2);
});

test("the stored cache holds no readable text", async ({ app }) => {
  await app.waitForStoredCache();

  const actual = await app.readStorage();

  expect(actual).toContain("queryCache");
  expect(actual).not.toMatch(/\p{Script=Arabic}/u);
});

test("a new topic starts another session", async ({ app }) => {
  await app.openRelationship();

  await app.pressButton("موضوع جديد");
  await app.sendSituation("ما ردّت عليّ يومين");

  await app.getButton("نسخ الرد").waitFor();
  await app.pressControl("tab", "السجل");
  await expect(app.getButton(/اليوم · رأي صريح/)).toHaveCount(2);
});

test("deleting a session also removes it from the memory", async ({ app }) => {
  await app.openRelationship();
  await app.pressControl("tab", "السجل");
  await app.getText("اللي يتذكره لمّاح").waitFor();
  await app.pressButton(/ننتظر وش صار/);

  await app.pressButton("حذف الاستشارة");
  await app.pressInSheet("حذف");

  await expect(app.getText("سجلكم يبدأ من أول سؤال")).toBeVisible();
  await expect(app.getText(SITUATION)).toHaveCount(0);
});

test("deleting the only reading returns to the empty chat", async ({ app }) => {
  await app.openRelationship();

  await app.pressButton("حذف القراءة");
  await app.pressInSheet("حذف");

  await expect(app.getText(/وش صار مع .نورة/)).toBeVisible();
});
