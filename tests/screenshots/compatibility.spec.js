import {
  answerCompatibilityTest,
  createCompatibilityTest,
  OWNER_ANSWERS,
  selectAnswers,
  submitAnswers,
} from "../browser/compatibility";
import { interruptRequests, test } from "./fixtures";

test("the owner's path", async ({ app, server, user, captureScreen }) => {
  await app.launch({ user });
  await app.pressControl("tab", "التوافق");
  await captureScreen("compatibility-empty");
  await app.pressButton("اختبار الأزواج");
  await captureScreen("compatibility-question-first");
  await selectAnswers(app, OWNER_ANSWERS.slice(0, 5));
  await captureScreen("compatibility-question");
  await submitAnswers(app, OWNER_ANSWERS.slice(4));
  await app.getText("باقي الطرف الثاني").waitFor();
  await captureScreen("compatibility-waiting");
  await app.pressButton(/تسمية الاختبار/);
  await app.fillField("اسم الاختبار", "أنا وفيصل");
  await captureScreen("compatibility-label");
  await app.pressButton("حفظ");
  const { items } = await user.callApi("GET", "/compatibility-tests");
  await answerCompatibilityTest(await server.createUser(), items[0]);
  await app.getText("نتيجتكم").waitFor();
  await captureScreen("compatibility-result");
});

test("a list with every state", async ({ app, server, user, captureScreen }) => {
  const partner = await server.createUser();
  await createCompatibilityTest(user, { context: "work" });
  await server.advanceClock(7 * 24);
  const removedTest = await createCompatibilityTest(partner, { context: "family" });
  await answerCompatibilityTest(user, removedTest);
  await partner.callApi("DELETE", `/compatibility-tests/${removedTest.id}`);
  await answerCompatibilityTest(partner, await createCompatibilityTest(user), Array(12).fill(1));
  await createCompatibilityTest(user, { context: "friends" });
  await app.launch({ user });
  await app.pressControl("tab", "التوافق");
  await captureScreen("compatibility-list");
  for (const [rowName, screenName] of [
    [/اكتمل/, "compatibility-result-low"],
    [/انتهت/, "compatibility-expired"],
    [/انحذف/, "compatibility-removed"],
  ]) {
    await app.pressButton(rowName);
    await captureScreen(screenName);
    await app.pressButton("رجوع");
  }
});

test("a list that fails to load", async ({ app, page, user, captureScreen }) => {
  await interruptRequests(page, /compatibility-tests/, "fail");
  await app.launch({ user });
  await app.pressControl("tab", "التوافق");
  await captureScreen("compatibility-error");
  await app.pressButton("وصلك رابط اختبار؟");
  await app.fillField("رابط الاختبار", "https://lammah.example/test/MFRGG2");
  await app.pressButton("فتح الاختبار");
  await captureScreen("compatibility-link-entry");
});

test("each state of a link", async ({ app, page, server, user, captureScreen }) => {
  const owner = await server.createUser();
  const expiredTest = await createCompatibilityTest(owner);
  await server.advanceClock(7 * 24);
  const openTest = await createCompatibilityTest(owner);
  const usedTest = await createCompatibilityTest(owner);
  await answerCompatibilityTest(await server.createUser(), usedTest);

  await page.goto(openTest.linkUrl);
  await captureScreen("landing-compatibility");
  await page.goto(expiredTest.linkUrl);
  await captureScreen("landing-compatibility-expired");
  await page.goto(usedTest.linkUrl);
  await captureScreen("landing-compatibility-used");
  await page.goto(`${server.url}/test/MFRGG2`);
  await captureScreen("landing-compatibility-unknown");
  await app.launch({ link: openTest.link });
  await app.getText("وصلك اختبار توافق").waitFor();
  await captureScreen("compatibility-link-signed-out");
  for (const [state, { link }, buttonName] of [
    ["open", openTest, "نبدأ"],
    ["expired", expiredTest, "اختبار جديد"],
    ["used", usedTest, "اختبار جديد"],
    ["unknown", { link: "lammah://test/MFRGG2" }, "اختبار جديد"],
    ["own", await createCompatibilityTest(user), "فتح اختباري"],
  ]) {
    await app.launch({ user, link });
    await app.getButton(buttonName).waitFor();
    await captureScreen(`compatibility-link-${state}`);
  }
});

test("a link that is loading", async ({ app, page, user, captureScreen }) => {
  await interruptRequests(page, /compatibility-links/, "hang");
  await app.launch({ user, link: "lammah://test/MFRGG2" });
  await app.getButton("رجوع").waitFor();
  await captureScreen("compatibility-link-loading");
});

test("a submission while offline", async ({ app, user, captureScreen }) => {
  await app.launch({ user });
  await app.pressControl("tab", "التوافق");
  await app.restartOffline();
  await app.pressControl("tab", "التوافق");
  await captureScreen("compatibility-offline");
  await app.pressButton("اختبار الأهل");
  await submitAnswers(app, OWNER_ANSWERS);
  await captureScreen("compatibility-question-offline");
});
