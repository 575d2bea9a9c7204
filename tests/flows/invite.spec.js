import { SITUATION } from "../browser/DevServer";
import { expect, test } from "../browser/fixtures";
import { createInvitee, launchFromLandingPage, shareLink } from "../browser/links";

const ANNOUNCEMENT = "وصلتك هدية: 3 أيام بلس";

test("a signed-out invitee goes from the link to their reward", async ({ app, server, user }) => {
  const { linkUrl } = await user.callApi("GET", "/invites/summary");
  await launchFromLandingPage(app, linkUrl);
  await app.signInWithCode("invitee@example.com");
  await app.completeOnboarding();
  await (await server.createUser({ email: "invitee@example.com" })).createRelationship();

  await app.pressButton("تفعيل الدعوة");
  await app.pressButton("نبدأ أول تحليل");
  await app.openRelationship();
  await app.sendSituation(SITUATION);
  await app.getButton("نسخ الرد").waitFor();
  await app.pressButton("رجوع");

  await expect(app.getText(ANNOUNCEMENT)).toBeVisible();
});

test("the inviter's list follows an invite live", async ({ app, server, user }) => {
  await app.launch({ user, link: "lammah://invite" });

  await shareLink(app);
  await expect(app.getText("انرسلت الدعوة")).toBeVisible();
  const invitee = await createInvitee(server, user);
  await expect(app.getText("تم التسجيل")).toBeVisible();
  await invitee.createMessage(await invitee.createRelationship());
  await expect(app.getText("وصلتكم الهدية")).toBeVisible();
});

test("Home announces the inviter's reward until it is dismissed", async ({ app, server, user }) => {
  const invitee = await createInvitee(server, user);
  await app.launch({ user });
  await app.getButton("باقي 10 ردود").waitFor();

  await invitee.createMessage(await invitee.createRelationship());

  await expect(app.getText(ANNOUNCEMENT)).toBeVisible();
  await expect(app.getButton("باقي 100 رد")).toBeVisible();
  await app.pressButton("إغلاق");
  await expect(app.getText(ANNOUNCEMENT)).toBeHidden();
});

test("pasting one's own invite message is rejected as a self-invite", async ({ app, user }) => {
  await app.launch({ user, link: "lammah://invite" });
  await shareLink(app);

  await app.pressButton(/عندك رمز دعوة؟/);
  await app.pressButton("لصق");
  await expect(app.getControl("textbox", "رمز الدعوة أو رابطها")).toHaveValue(/برمزي/);
  await app.pressButton("تفعيل الدعوة");

  await expect(app.getText(/^هذا رمزك/)).toBeVisible();
});

test("the landing page copies the code for a visitor without the app", async ({ app, user }) => {
  const { code, linkUrl } = await user.callApi("GET", "/invites/summary");
  await app.page.goto(linkUrl);

  await app.pressButton("نسخ");

  await app.getButton("تم النسخ").waitFor();
  expect(await app.readClipboard()).toBe(code);
});
