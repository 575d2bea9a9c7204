import questionnaires from "../../src/i18n/ar/questionnaires.json";
import { AppPage } from "../browser/AppPage";
import {
  answerCompatibilityTest,
  createCompatibilityTest,
  OWNER_ANSWERS,
  PARTNER_ANSWERS,
  selectAnswers,
  submitAnswers,
} from "../browser/compatibility";
import { expect, test } from "../browser/fixtures";
import { launchFromLandingPage, shareLink } from "../browser/links";

const ANSWER_LIST = /answers|\[\s*\d\s*,/i;

/** Returns a function that resolves to every HTTP body and WebSocket frame from the server so far. */
const recordResponses = ({ page, server }) => {
  const bodies = [];
  page.on("response", (response) => {
    // A preflight has no body to read.
    if (response.url().startsWith(`${server.url}/api/`))
      bodies.push(response.text().catch(() => ""));
  });
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => bodies.push(payload)),
  );
  return async () => (await Promise.all(bodies)).join("\n");
};

test("acceptance 10: both people see the result, and neither receives the other's answers", async ({
  app,
  browser,
  server,
  user,
}) => {
  const partnerContext = await browser.newContext();
  const partnerApp = new AppPage(await partnerContext.newPage(), server);
  const responseReaders = [app, partnerApp].map(recordResponses);
  await app.launch({ user });
  await app.pressButton("اختبار التوافق");
  await app.pressButton("اختبار الأزواج");
  await submitAnswers(app, OWNER_ANSWERS);
  const linkUrl = await shareLink(app);

  await launchFromLandingPage(partnerApp, linkUrl);
  await partnerApp.signInWithCode("partner@example.com");
  await partnerApp.completeOnboarding({ givesConsent: false });
  await partnerApp.pressButton("نبدأ");
  await submitAnswers(partnerApp, PARTNER_ANSWERS);

  for (const participant of [app, partnerApp]) {
    await expect(participant.getControl("progressbar", "نسبة التوافق")).toHaveText("80%");
    await expect(participant.getText("الأهل والزيارات")).toBeVisible();
    await expect(participant.getText("وش المبلغ اللي نتشاور قبل ما نصرفه؟")).toBeVisible();
  }
  for (const readResponses of responseReaders) {
    const actual = await readResponses();
    expect(actual).toContain('"score":80');
    expect(actual).not.toMatch(ANSWER_LIST);
  }
  await partnerContext.close();
});

test("a partner who pasted the message resumes their answers after a restart", async ({
  app,
  server,
  user,
}) => {
  const { linkUrl } = await createCompatibilityTest(await server.createUser());
  await app.launch({ user });
  await app.pressControl("tab", "التوافق");
  await app.pressButton("وصلك رابط اختبار؟");
  await app.fillField("رابط الاختبار", `والحين دورك: ${linkUrl.toLowerCase()} `);
  await app.pressButton("فتح الاختبار");
  await app.pressButton("نبدأ");
  await selectAnswers(app, [5, 4, 2]);

  await app.waitForStoredCache();
  await app.page.reload();
  await app.pressControl("tab", "التوافق");
  await app.pressButton("كمّلي الاختبار اللي وصلك");

  await expect(app.getText("3 من 12")).toBeVisible();
  await expect(app.getControl("radio", "نادر")).toBeChecked();
});

test("a partner is told when someone else answered first", async ({ app, server, user }) => {
  const sentTest = await createCompatibilityTest(await server.createUser());
  await app.launch({ user, link: sentTest.link });
  await app.pressButton("نبدأ");
  await selectAnswers(app, PARTNER_ANSWERS);
  await answerCompatibilityTest(await server.createUser(), sentTest);

  await app.pressButton("اعتماد إجاباتي");

  await expect(app.getControl("heading", "الرابط مستخدم من قبل")).toBeVisible();
});

test("an open result is removed when the other person deletes their account", async ({
  app,
  server,
  user,
}) => {
  const owner = await server.createUser();
  const sentTest = await createCompatibilityTest(owner);
  await answerCompatibilityTest(user, sentTest);
  await app.launch({ user, link: sentTest.link });
  await app.getText("نتيجتكم").waitFor();

  await owner.callApi("DELETE", "/me");

  await expect(app.getControl("heading", "انحذف من الطرف الثاني")).toBeVisible();
});

test("the welcome screen tells a signed-out partner that their test follows", async ({ app }) => {
  await app.launch({ link: "lammah://test/MFRGG2" });

  await expect(app.getText("نفتحه لك بعد الدخول على طول.")).toBeVisible();
});

test("an expired test is resent with a link that works", async ({ app, server, user }) => {
  await createCompatibilityTest(user);
  await server.advanceClock(7 * 24);
  await app.launch({ user });
  await app.pressControl("tab", "التوافق");
  await app.pressButton(/انتهت مدة الرابط/);

  await app.pressButton("تجديد الرابط");
  await app.page.goto(await shareLink(app));

  await expect(app.getControl("heading", "وصلك اختبار توافق")).toBeVisible();
});

test("a labelled result is readable offline", async ({ app, server, user }) => {
  await answerCompatibilityTest(await server.createUser(), await createCompatibilityTest(user));
  await app.launch({ user });
  await app.pressControl("tab", "التوافق");
  await app.pressButton(/اكتمل/);
  await app.pressButton("خيارات");
  await app.pressInSheet("تسمية الاختبار");
  await app.fillField("اسم الاختبار", "أنا وفيصل");
  await app.pressButton("حفظ");
  await app.getText("نتيجتكم").waitFor();

  await app.restartOffline();
  await app.pressControl("tab", "التوافق");
  await app.pressButton(/أنا وفيصل/);

  await expect(app.getText("بينكم أرضية قوية")).toBeVisible();
});

test("the server scores each statement under the topic that the app shows", async ({
  server,
  user,
}) => {
  const partner = await server.createUser();
  for (const [context, topics] of Object.entries(questionnaires)) {
    for (const expected of Object.keys(topics)) {
      const sentTest = await createCompatibilityTest(user, { context, answers: Array(12).fill(1) });
      const answers = Object.entries(topics).flatMap(([topic, { statements }]) =>
        statements.map(() => (topic === expected ? 5 : 1)),
      );

      const actual = await answerCompatibilityTest(partner, sentTest, answers);

      expect(actual.result.discuss).toEqual([expected]);
    }
  }
});
