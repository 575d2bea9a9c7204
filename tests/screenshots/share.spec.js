import { mkdir, writeFile } from "node:fs/promises";

import { createLongestReading, overrideReadings, receiveSharedFile } from "../browser/sharedFiles";
import { test } from "./fixtures";

const OUTPUT_DIRECTORY = "artifacts/shared";

const saveImage = async (app, name) => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${name}.png`, await receiveSharedFile(app, "مشاركة"));
};

const READINGS = {
  shortest: { situation: "غالبًا مشغولة.", nextStep: undefined },
  typical: {
    situation:
      "غالبًا تبي تفهم سبب التأخير، ويمكن بس عندها ملاحظات. «نتكلم الأحد» توحي إن الموضوع مو طارئ.",
    nextStep: "ردّي اليوم بتأكيد قصير بدون تبرير. وقبل الأحد جهّزي سبب التأخير بجملة.",
    evidence: [{ quote: "سلمت التقرير متأخر", author: "me", source: "typed" }],
  },
  longest: createLongestReading(),
};

for (const [name, reading] of Object.entries(READINGS)) {
  test(`the image of the ${name} reading`, async ({ app, page, user, relationship }) => {
    await user.createMessage(relationship);
    await overrideReadings(page, reading);
    await app.launch({ user });
    await app.openRelationship();
    await app.pressButton("مشاركة القراءة");
    await saveImage(app, `reading-${name}`);
    await app.pressControl("switch", "إخفاء الاقتباسات");
    await saveImage(app, `reading-${name}-quoted`);
  });
}

test.describe("with history", () => {
  test.use({ isSeeded: true });

  test("share previews and their images", async ({ app, server, captureScreen }) => {
    await app.launch({ user: await server.createUser({ email: "plus@lammah.test" }) });
    await app.openRelationship();
    await app.pressButton("مشاركة القراءة");
    await captureScreen("share-reading");
    await saveImage(app, "reading-default");
    await app.pressControl("switch", "إخفاء الأسماء");
    await app.pressControl("switch", "إخفاء الاقتباسات");
    await saveImage(app, "reading-revealed");
    await app.pressButton("إغلاق");

    await app.pressButton("خيارات");
    await app.pressInSheet("بطاقة العلاقة");
    await captureScreen("share-card-options");
    await app.pressButton("مشاركة الصورة");
    await captureScreen("share-card");
    await saveImage(app, "card");
  });
});
