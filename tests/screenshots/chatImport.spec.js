import { getExportPath } from "../browser/AppPage";
import { createLongExport } from "../browser/chatExports";
import { test } from "./fixtures";

test.beforeEach(async ({ app, user, relationship }) => {
  await app.launch({ user });
  await app.openImport(relationship.name);
});

test("an import", async ({ app, server, captureScreen }) => {
  await app.chooseFiles("اختيار ملف", getExportPath("pdf-document"));
  await captureScreen("import-guide-error");
  await app.chooseFiles("اختيار ملف", createLongExport(1284));
  await app.pressControl("radio", /سارة/);
  await captureScreen("import-preview");
  await app.pressControl("radio", "تحديد");
  await app.pressButton(/ 2 ديسمبر/);
  await app.pressButton(/ 18 ديسمبر/);
  await captureScreen("import-calendar");
  await app.pressInSheet("تم");
  await app.pressControl("radio", "الكل");
  await server.setModelBehavior({ mode: "fail" });
  await app.pressButton(/موافقة/);
  await app.getText("ما كملت القراءة").waitFor();
  await captureScreen("import-failed");
  await server.setModelBehavior({ delaySeconds: 6 });
  await app.pressButton("جرّبي مرة ثانية");
  await app.getText("66%").waitFor();
  await captureScreen("import-progress");
  await app.getButton("نسخ الرد").waitFor();
  await captureScreen("import-reading");
  await app.pressButton(/«.*نورة/);
  await captureScreen("import-quote-context");
  await app.page.mouse.click(200, 60);
  await app.pressButton(/بطاقة العلاقة/);
  await captureScreen("card-filled");
  await app.pressButton("رجوع");
  await app.pressControl("tab", "المؤشرات");
  await captureScreen("indicators-single");
});

for (const caseName of ["android-group", "date-order-ambiguous"]) {
  test(`the preview of ${caseName}`, async ({ app, captureScreen }) => {
    await app.chooseFiles("اختيار ملف", getExportPath(caseName));
    await captureScreen(`import-${caseName}`);
  });
}

test("no import yet", async ({ app, captureScreen }) => {
  await app.pressControl("radio", "تيليجرام");
  await captureScreen("import-guide-telegram");
  await app.pressButton("رجوع");
  await app.pressButton("بطاقة العلاقة");
  await captureScreen("card-empty");
});
