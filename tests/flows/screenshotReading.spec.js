import { expect, test } from "../browser/fixtures";
import {
  attachImages,
  createImageFile,
  openPlusChat,
  SCREENSHOT_PATH,
} from "../browser/imageAttachments";

const READING = "الأقرب إن بينكم عتب";

const getRemaining = async (user) => (await user.getQuota()).remaining;

const getLoadedSize = (container) =>
  container.locator("img").evaluate((image) => [image.naturalWidth, image.naturalHeight]);

test("acceptance 6: a free user who attaches a screenshot gets the upgrade prompt and no picker", async ({
  app,
  page,
  user,
  relationship,
}) => {
  const fileChoosers = [];
  page.on("filechooser", (fileChooser) => fileChoosers.push(fileChooser));
  await app.launch({ user });
  await app.openRelationship(relationship.name);

  await app.pressButton("إرفاق");
  await app.pressInSheet(/صور محادثة/);

  await expect(app.getText("تحليل صور المحادثات من مزايا بلس")).toBeVisible();
  expect(fileChoosers).toEqual([]);
});

test("a Plus member's screenshot gets a reading that quotes the image", async ({ app, page }) => {
  const user = await openPlusChat(app);
  await attachImages(app, [SCREENSHOT_PATH]);

  await app.pressButton("إرسال");

  await expect(app.getButton(/يصير خير.*نورة.*مقروء من الصورة/)).toBeVisible();
  expect(await getRemaining(user)).toMatchObject({ images: 19, replies: 99 });
  await app.pressButton("الصورة 1");
  await expect.poll(() => getLoadedSize(page.getByRole("dialog"))).toEqual([720, 1120]);
});

test("each swap attributes the quotes to the other side", async ({ app }) => {
  await openPlusChat(app);
  await attachImages(app, [SCREENSHOT_PATH]);
  await app.sendSituation("وش تقصد؟");

  for (const expected of [/يصير خير.*أنتِ/, /يصير خير.*نورة/]) {
    await app.pressButton("خلطنا بين الطرفين؟");
    await app.pressInSheet("تبديل وقراءة من جديد");

    await expect(app.getButton(expected)).toBeVisible();
  }
});

test("an image with no conversation is not charged, and the other is uploaded once", async ({
  app,
  page,
}) => {
  const user = await openPlusChat(app);
  await attachImages(app, [SCREENSHOT_PATH]);
  await attachImages(app, [await createImageFile(page, { width: 400, height: 300 })]);
  const writes = app.recordWrites();

  await app.pressButton("إرسال");
  await expect(app.getText("ما لقينا محادثة في الصورة")).toBeVisible();
  await app.pressButton("إزالة الصورة 2");
  await app.pressButton("إرسال");

  await expect(app.getText(READING)).toBeVisible();
  expect(writes.filter((request) => request.url().includes("/images"))).toHaveLength(2);
  expect(await getRemaining(user)).toMatchObject({ images: 19, replies: 99 });
});

test("a long PNG is stored at a legible width", async ({ app, page }) => {
  await openPlusChat(app);
  await attachImages(app, [
    await createImageFile(page, { width: 1200, height: 6000, isStriped: true }),
  ]);

  await app.pressButton("إرسال");

  await expect(app.getText(READING)).toBeVisible();
  await expect.poll(() => getLoadedSize(app.getButton("الصورة 1"))).toEqual([1080, 5400]);
});

test("text that needs support spends no image", async ({ app }) => {
  const user = await openPlusChat(app);
  await attachImages(app, [SCREENSHOT_PATH]);

  await app.sendSituation("تعبت من كل شي وأفكر أنتحر");

  await expect(app.getButton("حذف الرسالة")).toBeVisible();
  expect(await getRemaining(user)).toMatchObject({ images: 20, replies: 100 });
});

test("after a restart an unsent screenshot is reported as no longer stored", async ({
  app,
  page,
}) => {
  await openPlusChat(app);
  await attachImages(app, [SCREENSHOT_PATH]);
  await app.waitForStoredCache();

  await page.reload();
  await app.openRelationship();

  await expect(app.getText("الصورة ما عادت محفوظة")).toBeVisible();
  await expect(app.getButton("إرسال")).toBeDisabled();
});
