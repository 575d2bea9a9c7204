import { exhaustDraftChecks, HARSH_DRAFT, submitDraft, WIDGET_LINK } from "../browser/draftChecks";
import { expect, test } from "../browser/fixtures";

test("acceptance 8: a pasted draft gets a tone label and copyable calmer and warmer versions", async ({
  app,
  page,
  user,
}) => {
  await app.launch({ user });
  await app.pressButton("قبل ما ترسل");
  await page.evaluate((text) => navigator.clipboard.writeText(text), HARSH_DRAFT);

  await app.pressButton("لصق");
  await app.pressButton("افحصي الرسالة");

  await expect(app.getControl("heading", "غالبًا بتوصل قاسية")).toBeVisible();
  await app.pressButton("نسخ الصياغة الأهدى");
  await expect
    .poll(() => app.readClipboard())
    .toBe("تضايقت من اللي صار، لأنه كان يهمني. نتكلم الليلة؟");
  await app.pressButton("نسخ الصياغة الأدفى");
  await expect
    .poll(() => app.readClipboard())
    .toBe("زعلي على قد غلاك. أدري إنك مضغوط، وش رايك نقعد ونتفاهم؟");
});

test("the widget's link, opened while signed out, continues after sign-in and consent", async ({
  app,
}) => {
  await app.launch({ link: WIDGET_LINK });

  await app.signInWithCode("member@example.com");
  await app.completeOnboarding();

  await expect(app.getControl("textbox", "رسالتك")).toBeVisible();
  await expect(app.getButton(/أضيفي الويدجت/)).toBeVisible();
});

test("a draft is uploaded only after consent, and its check then continues", async ({
  app,
  server,
}) => {
  await app.launch({ user: await server.createUser({ hasConsent: false }), link: WIDGET_LINK });
  const writes = app.recordWrites();

  await submitDraft(app);
  await app.getControl("switch", /أسمح بتحليل/).waitFor();
  expect(writes).toEqual([]);
  await app.giveConsent();

  await expect(app.getButton("نسخ الصياغة الأهدى")).toBeVisible();
});

test("the fourth draft check opens the paywall and keeps the draft", async ({ app, user }) => {
  await exhaustDraftChecks(user);
  await app.launch({ user, link: WIDGET_LINK });

  await submitDraft(app);

  await expect(app.getText("مسودتك محفوظة")).toBeVisible();
  await app.pressButton("إغلاق");
  await expect(app.getControl("textbox", "رسالتك")).toHaveValue(HARSH_DRAFT);
});

test("a draft survives an offline restart, where it cannot be submitted", async ({ app, user }) => {
  await app.launch({ user, link: WIDGET_LINK });
  await app.fillField("رسالتك", HARSH_DRAFT);

  await app.restartOffline();
  await app.pressControl("tab", "قبل ما ترسل");

  await expect(app.getControl("textbox", "رسالتك")).toHaveValue(HARSH_DRAFT);
  await expect(app.getButton("افحصي الرسالة")).toBeDisabled();
});

test("deleting a draft check removes it from the server", async ({ app, user }) => {
  await app.launch({ user, link: WIDGET_LINK });
  await submitDraft(app);

  await app.pressButton("حذف الفحص");
  await app.pressInSheet("حذف");

  await expect(app.getControl("textbox", "رسالتك")).toHaveValue("");
  expect(await user.callApi("GET", "/draft-checks")).toEqual({ items: [] });
});
