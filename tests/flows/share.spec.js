import { expect, test } from "../browser/fixtures";
import { createLongestReading, overrideReadings, receiveSharedFile } from "../browser/sharedFiles";

const openPreview = async ({ app, user, relationship }) => {
  await user.createMessage(relationship);
  await app.launch({ user });
  await app.openRelationship();
  await app.pressButton("مشاركة القراءة");
};

for (const deviceScaleFactor of [1, 2.625]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test("a free user shares a reading as a 1080 x 1920 image", async ({
      app,
      user,
      relationship,
    }) => {
      await openPreview({ app, user, relationship });

      const png = await receiveSharedFile(app, "مشاركة");

      const actual = { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
      expect(actual).toEqual({ width: 1080, height: 1920 });
    });
  });
}

test("the longest reading fits inside the image", async ({ app, page, user, relationship }) => {
  await overrideReadings(page, createLongestReading());
  await openPreview({ app, user, relationship });

  await app.pressControl("switch", "إخفاء الاقتباسات");

  await expect(app.getButton("مشاركة")).toBeEnabled();
  const content = page.getByTestId("fitted-content");
  const frame = await content.locator("..").boundingBox();
  expect((await content.boundingBox()).height).toBeLessThanOrEqual(Math.ceil(frame.height));
});
