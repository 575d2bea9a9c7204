import { createPlusHistory, openReports } from "../browser/reports";
import { test } from "./fixtures";

test("a first report", async ({ app, server, captureScreen }) => {
  const { user, relationship } = await createPlusHistory(server, 2);
  await app.launch({ user });
  await openReports(app);
  await captureScreen("report-intro");
  await app.pressButton("جهّزي التقرير");
  await captureScreen("report-missing-material");

  await user.createMessage(relationship);
  await server.setModelBehavior({ mode: "fail" });
  await app.pressButton("جهّزي التقرير");
  await app.getButton("جرّبي مرة ثانية").waitFor({ timeout: 60_000 });
  await captureScreen("report-failed");

  await server.setModelBehavior({ delaySeconds: 2 });
  await app.pressButton("جرّبي مرة ثانية");
  await app.getText("20%").waitFor();
  await captureScreen("report-progress");
});

test("a report after a support message", async ({ app, server, captureScreen }) => {
  const { user, relationship } = await createPlusHistory(server, 2);
  await user.createMessage(relationship, { text: "تعبت من كل شي وأفكر أنتحر" });
  await app.launch({ user });
  await openReports(app);
  await app.pressButton("جهّزي التقرير");
  await app.getText(/كلام يخص السلامة/).waitFor();
  await captureScreen("report-support");
  await app.restartOffline();
  await openReports(app);
  await captureScreen("report-list-offline");
});

test.describe("with history", () => {
  test.use({ isSeeded: true });

  test("a finished report", async ({ app, server, captureScreen }) => {
    await app.launch({ user: await server.createUser({ email: "plus@lammah.test" }) });
    await openReports(app);
    await captureScreen("report-list");
    await app.pressButton(/علاقة متينة/);
    await captureScreen("report-summary");
    await app.pressControl("radio", "الخطة");
    await captureScreen("report-plan");
  });
});
