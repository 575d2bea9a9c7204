import { expect, test } from "../browser/fixtures";
import { createPlusHistory, openReports } from "../browser/reports";

const HEADLINE = "علاقة متينة، ينقصها وقت";

const requestReport = async (app, situationCount) => {
  await app.launch(await createPlusHistory(app.server, situationCount));
  await openReports(app);
  await app.pressButton("جهّزي التقرير");
};

test("a report opens with its quotes when its job ends", async ({ app }) => {
  await requestReport(app, 3);

  await expect(app.getControl("heading", HEADLINE)).toBeVisible();
  await expect(app.getText(/«.عادي تعودت/)).toBeVisible();
});

test("too little material says what to add", async ({ app }) => {
  await requestReport(app, 1);

  await expect(app.getText("باقي موقفين")).toBeVisible();
});

test("a report is readable offline", async ({ app }) => {
  await requestReport(app, 3);
  await app.getControl("heading", HEADLINE).waitFor();

  await app.restartOffline();
  await openReports(app);
  await app.pressButton(new RegExp(HEADLINE));

  await expect(app.getText("النمط اللي يتكرر")).toBeVisible();
  await expect(app.getButton("تصدير PDF")).toBeDisabled();
});

test("deleting the only report returns to the introduction", async ({ app }) => {
  await requestReport(app, 3);

  await app.pressButton("حذف التقرير");
  await app.pressInSheet("حذف");

  await expect(app.getText("الصورة الكاملة لعلاقتكم")).toBeVisible();
});
