import {
  attachImages,
  createImageFile,
  openPlusChat,
  SCREENSHOT_PATH,
} from "../browser/imageAttachments";
import { test } from "./fixtures";

test("the attach menu of a free user", async ({ app, user, relationship, captureScreen }) => {
  await app.launch({ user });
  await app.openRelationship(relationship.name);
  await app.pressButton("إرفاق");
  await captureScreen("images-menu");
});

test("a screenshot reading", async ({ app, page, server, captureScreen }) => {
  await openPlusChat(app);
  await attachImages(app, [SCREENSHOT_PATH, SCREENSHOT_PATH]);
  await attachImages(app, [await createImageFile(page, { width: 400, height: 300 })]);
  await captureScreen("images-attached");
  await app.sendSituation("وش تقصد بآخر رد؟");
  await app.getText("ما لقينا محادثة").waitFor();
  await captureScreen("images-no-conversation");
  await app.pressButton("إزالة الصورة 3");
  await attachImages(app, [SCREENSHOT_PATH]);
  await server.setModelBehavior({ mode: "fail" });
  await app.pressButton("إرسال");
  await app.getText("ما كملت القراءة").waitFor();
  await captureScreen("images-failed");
  await server.setModelBehavior({});
  await app.pressButton("جرّبي مرة ثانية");
  await app.getButton("نسخ الرد").waitFor();
  await captureScreen("images-reading");
  await app.pressButton("الصورة 1");
  await captureScreen("images-viewer");
  await app.pressInSheet("تم");
  await app.pressButton("خلطنا بين الطرفين؟");
  await captureScreen("images-swap");
  await app.restartOffline();
  await app.openRelationship();
  await captureScreen("images-offline");
});
