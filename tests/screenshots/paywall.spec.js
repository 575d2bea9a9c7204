import { purchaseWithFailedUpload } from "../browser/purchases";
import { test } from "./fixtures";

/** Widens the window for one press, since a phone's width has no dev panel. */
const pressPanelButton = async (app, name) => {
  const phoneViewport = app.page.viewportSize();
  await app.page.setViewportSize({ width: 800, height: 844 });
  await app.pressButton(name);
  await app.page.setViewportSize(phoneViewport);
};

test("Paywall offer", async ({ app, user, relationship, captureScreen }) => {
  await user.exhaustReplies(relationship);
  await app.launch({ user });
  await app.pressButton("خلصت ردود اليوم");
  await captureScreen("paywall-offer");
  await app.pressButton("استعادة الاشتراك");
  await captureScreen("paywall-nothing-to-restore");
  await purchaseWithFailedUpload(app);
  await captureScreen("paywall-upload-failed");
});

test("Paywall without plans", async ({ app, user, captureScreen }) => {
  await app.launch({ user });
  await pressPanelButton(app, "No plans");
  await app.pressButton("باقي 10 ردود");
  await captureScreen("paywall-not-open");
  await app.restartOffline();
  await app.pressButton("باقي 10 ردود");
  await captureScreen("paywall-offline");
});

test("Paywall of a subscriber", async ({ app, server, captureScreen }) => {
  const user = await server.createUser({ hasPlus: true });
  await app.launch({ user });
  await app.pressButton("باقي 100 رد");
  await captureScreen("paywall-status");
  await user.exhaustReplies(await user.createRelationship());
  await app.launch();
  await app.pressButton("خلصت ردود اليوم");
  await captureScreen("paywall-plus-limit");
});
