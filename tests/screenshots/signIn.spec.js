import { interruptRequests, test } from "./fixtures";

test("sign-in and onboarding", async ({ app, server, captureScreen }) => {
  await app.launch();
  await app.getButton("الدخول بالإيميل").waitFor();
  await captureScreen("sign-in-welcome");
  await app.pressButton("الدخول بالإيميل");
  await app.fillField("الإيميل", "member@example");
  await app.pressButton("إرسال الرمز");
  await captureScreen("sign-in-email-error");
  await app.fillField("الإيميل", "member@example.com");
  await app.pressButton("إرسال الرمز");
  await app.fillField("رمز الدخول", "482");
  await captureScreen("sign-in-code");
  await app.fillField("رمز الدخول", "000000");
  await captureScreen("sign-in-code-error");
  await app.fillField("رمز الدخول", await server.getLatestCode());
  await app.pressControl("radio", "بصيغة المؤنث");
  await captureScreen("sign-in-consent");
  await app.pressButton("متابعة");
  await captureScreen("home-empty");
  await app.pressButton("أضيفي أول علاقة");
  await app.pressButton("حفظ");
  await captureScreen("editor-errors");
  await app.fillField("الاسم", "نورة");
  await app.pressControl("radio", "صداقة");
  await captureScreen("editor-filled");
  await app.pressButton("اختاري التاريخ");
  await captureScreen("editor-birth-date");
});

for (const outcome of ["hang", "fail"]) {
  test(`Home when its requests ${outcome}`, async ({ app, page, user, captureScreen }) => {
    await interruptRequests(page, /relationships/, outcome);
    await app.launch({ user });
    await app.getText("علاقاتك").waitFor();
    await captureScreen(`home-${outcome}`);
  });
}
