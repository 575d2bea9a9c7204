import { SITUATION } from "../browser/DevServer";
import { expect, test } from "../browser/fixtures";

test.beforeEach(async ({ app, user, relationship }) => {
  await app.launch({ user });
  await app.openRelationship(relationship.name);
  await app.sendSituation(SITUATION);
  await app.getButton("نسخ الرد").waitFor();
});

const openNotification = async (app, label) => {
  await expect(async () => {
    await app.pressButton("Show notifications");
    await expect(app.getButton(/^(Push|Local):/)).toHaveText([label], { timeout: 1000 });
  }).toPass();
  await app.pressButton(label);
};

const answerAndExpectClosedSession = async (app) => {
  await app.fillField("اللي صار", "طلعنا الخميس وتصافينا");
  await app.pressButton("حفظ");
  await app.pressControl("tab", "السجل");
  await expect(app.getButton(/انتهت.*طلعنا الخميس وتصافينا/)).toBeVisible();
};

const expectOnlyInAppQuestion = async (app) => {
  await app.pressButton(/بشّري، وش صار/);
  await app.pressButton("Show notifications");
  await expect(app.getText("No notifications")).toBeVisible();
};

const registerPushToken = async (app) => {
  const registration = app.page.waitForResponse(/push-token/);
  await app.pressButton("Has push token");
  await app.pressButton("إيه، ذكّرني");
  await registration;
};

test("acceptance 9: a push arrives after 48 hours, and answering it closes the session", async ({
  app,
  server,
}) => {
  await registerPushToken(app);

  await server.advanceClock(48);

  await openNotification(app, "Push: وش صار؟");
  await answerAndExpectClosedSession(app);
});

test("acceptance 9: without a push token the notification is local", async ({ app, server }) => {
  await app.pressButton("إيه، ذكّرني");

  await server.advanceClock(48);

  await openNotification(app, "Local: وش صار؟");
  await answerAndExpectClosedSession(app);
});

test("acceptance 9: with notifications off the question appears in the app", async ({
  app,
  server,
  user,
}) => {
  await registerPushToken(app);
  await user.callApi("PATCH", "/me", { notificationsOn: false });

  await server.advanceClock(48);

  await expectOnlyInAppQuestion(app);
  await answerAndExpectClosedSession(app);
});

test("acceptance 9: with permission refused the question appears in the app", async ({
  app,
  server,
}) => {
  await app.pressButton("Deny when asked");
  await app.pressButton("إيه، ذكّرني");

  await server.advanceClock(48);

  await expectOnlyInAppQuestion(app);
  await answerAndExpectClosedSession(app);
});
