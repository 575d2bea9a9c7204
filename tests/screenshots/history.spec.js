import { test } from "./fixtures";

test.use({ isSeeded: true });

test.beforeEach(async ({ app, server }) => {
  await app.launch({ user: await server.createUser({ email: "plus@lammah.test" }) });
  await app.getText("فيصل").waitFor();
});

test("an account with history", async ({ app, captureScreen }) => {
  await captureScreen("home-filled");
  await app.pressButton(/بشّري/);
  await captureScreen("follow-up");
  await app.pressButton("رجوع");
  await app.pressButton("اسألي عن موقف");
  await captureScreen("home-relationship-picker");
  await app.pressInSheet(/نورة/);
  await captureScreen("chat-follow-up");
  await app.pressControl("tab", "المؤشرات");
  await captureScreen("indicators-filled");
  await app.pressButton("خيارات");
  await captureScreen("relationship-menu");
  await app.pressInSheet("اللي يتذكره لمّاح");
  await captureScreen("memory-filled");
  await app.pressButton("مسح الذاكرة");
  await captureScreen("memory-confirmation");
  await app.pressInSheet("مسح الذاكرة");
  await captureScreen("memory-empty");
});

test("an account with history, offline", async ({ app, captureScreen }) => {
  await app.restartOffline();
  await app.getText("فيصل").waitFor();
  await captureScreen("home-offline");
  await app.openRelationship();
  await captureScreen("chat-offline");
  await app.pressControl("tab", "السجل");
  await captureScreen("history-offline");
  await app.pressButton(/ما ردّت عليّ يومين اتصلت/);
  await captureScreen("history-session");
});
