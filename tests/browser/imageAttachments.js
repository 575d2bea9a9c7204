/** The chat that the fake model transcribes from any image that is not blank. */
export const SCREENSHOT_PATH = "server/dev/fake/screenshot.jpg";

/** Returns a PNG file of one color, or with a stripe every 100 pixels. */
export const createImageFile = async (page, { width, height, isStriped }) => {
  const dataUrl = await page.evaluate(
    ({ size, stripeHeight }) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d");
      context.fillStyle = "steelblue";
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = "white";
      for (let y = 0; y < size.height; y += 100) context.fillRect(0, y, size.width, stripeHeight);
      return canvas.toDataURL();
    },
    { size: { width, height }, stripeHeight: isStriped ? 50 : 0 },
  );
  const buffer = Buffer.from(dataUrl.split(",")[1], "base64");
  return { name: "image.png", mimeType: "image/png", buffer };
};

/** Picks files from the Chat tab, and waits for their thumbnails. */
export const attachImages = async (app, files) => {
  const expectedCount = (await app.getButton(/إزالة الصورة/).count()) + files.length;
  await app.pressButton("إرفاق");
  await app.chooseFiles(/صور محادثة/, files);
  await app.getButton(`إزالة الصورة ${expectedCount}`).waitFor();
};

/** Launches the app as a new Plus member, in the Chat tab of a friend. */
export const openPlusChat = async (app) => {
  const user = await app.server.createUser({ hasPlus: true });
  await user.createRelationship();
  await app.launch({ user });
  await app.openRelationship();
  await app.getText("باقي 100 رد").last().waitFor();
  return user;
};
