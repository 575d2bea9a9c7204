import { SITUATION } from "../browser/DevServer";
import { expect, test } from "../browser/fixtures";

test("acceptance 1: a new account sees the empty Home and adds its first relationship", async ({
  app,
}) => {
  await app.launch();
  await app.signInWithCode("new@example.com");
  await app.completeOnboarding({ givesConsent: false });
  await expect(app.getText("لكل شخص مساحته")).toBeVisible();

  await app.pressButton("أضيفي أول علاقة");
  await app.fillField("الاسم", "نورة");
  await app.pressControl("radio", "صداقة");
  await app.pressButton("حفظ");

  await expect(app.getText(/وش صار مع .نورة/)).toBeVisible();
});

test("acceptance 2: with consent off, Ask opens the consent screen and sends nothing", async ({
  app,
  server,
}) => {
  await app.launch({ user: await server.createUser({ hasConsent: false }) });
  const writes = app.recordWrites();

  await app.pressButton("اسألي عن موقف");

  await expect(app.getText("كلامك أمانة")).toBeVisible();
  expect(writes).toEqual([]);
});

test("Ask continues through consent and the editor to a reading", async ({ app, server }) => {
  await app.launch({ user: await server.createUser({ hasConsent: false }) });
  await app.pressButton("اسألي عن موقف");
  await app.giveConsent();
  await app.fillField("الاسم", "نورة");
  await app.pressControl("radio", "صداقة");
  await app.pressButton("حفظ");

  await app.sendSituation(SITUATION);

  await expect(app.getButton("نسخ الرد")).toBeVisible();
});

test("a revoked token signs out, and the same account gets its draft back", async ({
  app,
  user,
  relationship,
}) => {
  await app.launch({ user });
  await app.openRelationship(relationship.name);
  await app.fillField("وش صار؟", SITUATION);

  await user.callApi("DELETE", "/auth/session");
  await app.signInWithCode(user.email);
  await app.openRelationship();

  await expect(app.getControl("textbox", "وش صار؟")).toHaveValue(SITUATION);
});

test("signing out empties the device's storage", async ({ app, user }) => {
  await app.launch({ user });

  await app.signOut();

  await app.waitForStoredCache();
  expect(await app.readStorage()).toBe("{}");
});

test.describe("with the test logins", () => {
  test.use({ isSeeded: true });

  test("a second account on the device sees nothing of the first", async ({ app }) => {
    await app.launch();
    await app.pressButton("Plus login");
    await expect(app.getText("فيصل")).toBeVisible();

    await app.pressButton("Free login");
    await app.getText("لكل شخص مساحته").waitFor();
    await app.restartOffline();

    await expect(app.getText("لكل شخص مساحته")).toBeVisible();
  });
});
