import { SITUATION } from "../browser/DevServer";
import { expect, test } from "../browser/fixtures";

test.beforeEach(async ({ app, user, relationship }) => {
  await app.launch({ user });
  await app.openRelationship(relationship.name);
});

test("acceptance 3: a direct reading has a situation, evidence, a next step and a copyable reply", async ({
  app,
}) => {
  await expect(app.getButton("أسلوب المساعدة: رأي صريح")).toBeVisible();

  await app.sendSituation(SITUATION);

  await expect(app.getText("الأقرب إنها عاتبة")).toBeVisible();
  await expect(app.getText(/«.عادي تعودت، سوّي اللي يريحك.»/)).toBeVisible();
  await expect(app.getText("واقترحي موعد محدد")).toBeVisible();
  await app.pressButton("نسخ الرد");
  await expect
    .poll(() => app.readClipboard())
    .toBe("أدري قصّرت معك، ومكانك غالي. الخميس القهوة عليّ، يناسبك؟");
});

test("acceptance 5: the eleventh reply opens the paywall and keeps the text", async ({
  app,
  user,
  relationship,
}) => {
  await user.exhaustReplies(relationship);

  await app.sendSituation("طيب وش أقول لها الحين؟");

  await expect(app.getControl("heading", "لمّاح بلس")).toBeVisible();
  await app.pressButton("إغلاق");
  await expect(app.getControl("textbox", "وش صار؟")).toHaveValue("طيب وش أقول لها الحين؟");
});

test("a failed message survives a restart, and Retry charges it once", async ({
  app,
  page,
  server,
}) => {
  await server.setModelBehavior({ mode: "fail" });
  await app.sendSituation(SITUATION);
  await app.getText("ما ضبطت القراءة").waitFor();
  await server.setModelBehavior({});
  await app.waitForStoredCache();
  await page.reload();
  await app.openRelationship();

  await app.pressButton("جرّبي مرة ثانية");

  await expect(app.getButton("نسخ الرد")).toBeVisible();
  await expect(app.getText("باقي 9 ردود")).toBeVisible();
});

test("Regenerate replaces the reading", async ({ app }) => {
  await app.sendSituation(SITUATION);

  await app.pressButton("قراءة ثانية");

  await expect(app.getText("من زاوية ثانية")).toBeVisible();
  await expect(app.getText("الأقرب إنها عاتبة")).toBeHidden();
});

test("a self-harm cue gets helplines instead of a reply", async ({ app }) => {
  await app.sendSituation("تعبت من كل شي وأفكر أنتحر");

  await expect(app.getButton("اتصال: وزارة الصحة 937")).toBeVisible();
  await expect(app.getButton("نسخ الرد")).toBeHidden();
});

test("deleting the relationship returns to the empty Home", async ({ app }) => {
  await app.pressButton("خيارات");
  await app.pressInSheet("تعديل العلاقة");

  await app.pressButton("حذف العلاقة");
  await app.pressInSheet("حذف");

  await expect(app.getText("لكل شخص مساحته")).toBeVisible();
});
