import { expect, test } from "../browser/fixtures";

const BOUNDARY_DAYS = [
  ["الحمل", "1996-03-21", "1996-04-19", "21 مارس – 19 أبريل"],
  ["الثور", "1996-04-20", "1996-05-20", "20 أبريل – 20 مايو"],
  ["الجوزاء", "1996-05-21", "1996-06-20", "21 مايو – 20 يونيو"],
  ["السرطان", "1996-06-21", "1996-07-22", "21 يونيو – 22 يوليو"],
  ["الأسد", "1996-07-23", "1996-08-22", "23 يوليو – 22 أغسطس"],
  ["العذراء", "1996-08-23", "1996-09-22", "23 أغسطس – 22 سبتمبر"],
  ["الميزان", "1996-09-23", "1996-10-22", "23 سبتمبر – 22 أكتوبر"],
  ["العقرب", "1996-10-23", "1996-11-21", "23 أكتوبر – 21 نوفمبر"],
  ["القوس", "1996-11-22", "1996-12-21", "22 نوفمبر – 21 ديسمبر"],
  ["الجدي", "1996-12-22", "1997-01-19", "22 ديسمبر – 19 يناير"],
  ["الدلو", "1997-01-20", "1997-02-18", "20 يناير – 18 فبراير"],
  ["الحوت", "1997-02-19", "1997-03-20", "19 فبراير – 20 مارس"],
];

const UTC_OFFSET_HOURS = { "Pacific/Kiritimati": 14, "Asia/Riyadh": 3, "Pacific/Honolulu": -10 };

const enterBirthDate = async (app, buttonName, birthDate) => {
  await app.pressButton(buttonName);
  await app.fillField("تاريخ الميلاد", birthDate);
  await app.pressInSheet("تم");
};

test("birth dates entered with consent off give a pairing that also opens offline", async ({
  app,
  server,
}) => {
  const user = await server.createUser({ hasConsent: false });
  await user.createRelationship({ name: "الوالد", type: "father" });
  await app.launch({ user });
  await app.pressButton("الأبراج");

  await enterBirthDate(app, "إضافة تاريخ ميلادي", "1995-10-01");
  await enterBirthDate(app, "إضافة تاريخ ميلاده", "1963-08-02");
  await expect(app.getText("85%")).toBeVisible();
  await app.restartOffline();
  await app.pressButton("الأبراج");

  await expect(app.getText("هو يفزع وقت الحاجة، وأنتِ تعرفين توزنين الأمور.")).toBeVisible();
});

for (const [timezoneId, offsetHours] of Object.entries(UTC_OFFSET_HOURS)) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("both boundary days of every sign belong to it", async ({ app, page, user }) => {
      const cases = BOUNDARY_DAYS.flatMap(([sign, firstDay, lastDay, dates]) =>
        [firstDay, lastDay].map((birthDate) => ({
          birthDate,
          expected: `برجها: ${sign} ${dates}`,
        })),
      );
      await user.callApi("PATCH", "/me", { birthDate: "1995-10-01" });
      for (const { birthDate } of cases)
        await user.createRelationship({ name: birthDate, birthDate });
      await app.launch({ user });
      expect(await page.evaluate(() => -new Date().getTimezoneOffset() / 60)).toBe(offsetHours);
      await app.pressButton("الأبراج");

      for (const { birthDate, expected } of cases) {
        await app.getControl("radio", new RegExp(birthDate)).check();

        await expect(app.getButton(expected), birthDate).toBeVisible();
      }
    });
  });
}
