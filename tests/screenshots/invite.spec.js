import { createInvitee } from "../browser/links";
import { interruptRequests, test } from "./fixtures";

test("the inviter's path", async ({ app, server, user, captureScreen }) => {
  await app.launch({ user, link: "lammah://invite" });
  await app.getText(/ما أرسلتي دعوة/).waitFor();
  await captureScreen("invite-empty");
  await user.createMessage(await user.createRelationship());
  const invitee = await createInvitee(server, user);
  await createInvitee(server, user);
  await user.callApi("POST", "/invites");
  await invitee.createMessage(await invitee.createRelationship());
  await app.getText("وصلتكم الهدية").waitFor();
  await captureScreen("invite-list");
  await app.pressButton("رجوع");
  await captureScreen("invite-announcement");
});

test("the invitee's path", async ({ app, page, server, user, captureScreen }) => {
  const { code, linkUrl } = await (await server.createUser()).callApi("GET", "/invites/summary");
  await page.goto(linkUrl);
  await captureScreen("landing-invite");
  await app.launch({ link: `lammah://invite/${code}` });
  await app.getText("وصلك رمز دعوة").waitFor();
  await captureScreen("invite-signed-out");
  await app.launch({ user, link: "lammah://invite/K7MQ4XPD" });
  await app.pressButton("تفعيل الدعوة");
  await captureScreen("invite-entry-error");
  await app.fillField("رمز الدعوة أو رابطها", code);
  await app.pressButton("تفعيل الدعوة");
  await captureScreen("invite-redeemed");
});

test("an invite screen that is loading", async ({ app, page, user, captureScreen }) => {
  await interruptRequests(page, /invites\/summary/, "hang");
  await app.launch({ user, link: "lammah://invite" });
  await app.getText("دعوة صديق").waitFor();
  await captureScreen("invite-loading");
});
