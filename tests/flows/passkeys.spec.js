import { test as baseTest, expect } from "../browser/fixtures";
import { PasskeyDevice } from "../browser/PasskeyDevice";

const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\./;

const test = baseTest.extend({
  device: ({ app }, provide) => provide(new PasskeyDevice(app)),
});

test.describe("with an enrolled passkey", () => {
  test.beforeEach(async ({ app, user, device }) => {
    await user.createRelationship();
    await app.launch({ user });
    await device.openPasskeysScreen();
    await device.enrolPasskey();
    await app.getText("انضاف اليوم").waitFor();
  });

  const signOut = async (app) => {
    await app.pressButton("رجوع");
    await app.signOut();
  };

  test("signs in to the same account without an address", async ({ app, device }) => {
    await signOut(app);

    await device.signIn();

    await expect(app.getButton(/^.?نورة/)).toBeVisible();
  });

  test("no URL of a sign-in holds a JWT", async ({ app, context, device }) => {
    await signOut(app);
    const urls = [];
    context.on("request", (request) => urls.push(request.url()));

    await device.signIn();
    await app.getButton(/^.?نورة/).waitFor();

    expect(urls).toContainEqual(expect.stringContaining("?code="));
    expect(urls).not.toContainEqual(expect.stringMatching(JWT_PATTERN));
  });

  test("the same device is not enrolled twice", async ({ app, device }) => {
    await device.enrolPasskey();

    await expect(app.getText("هالجوال فيه مفتاح مرور لحسابك")).toBeVisible();
    await expect(app.getText("انضاف اليوم")).toHaveCount(1);
  });

  test("a removed passkey falls back to the email code", async ({ app, device }) => {
    await app.pressButton(/^حذف /);
    await app.pressInSheet("حذف");
    await app.getText("دخول أسرع").waitFor();
    await signOut(app);

    await device.signIn();

    await expect(app.getText("ما عرفنا هالمفتاح")).toBeVisible();
    await expect(app.getControl("textbox", "الإيميل")).toBeVisible();
  });

  test("a refused biometric check falls back to the email code", async ({ app, device }) => {
    await signOut(app);

    await device.signIn({ isUserVerified: false });

    await expect(app.getControl("textbox", "الإيميل")).toBeVisible();
  });
});

test("closing the page falls back to the email code", async ({ app, device }) => {
  await app.launch();
  const popup = await device.openPage("الدخول بمفتاح المرور");

  await popup.close();

  await expect(app.getControl("textbox", "الإيميل")).toBeVisible();
});

test("a browser without WebAuthn falls back to the email code", async ({ app, context }) => {
  await context.addInitScript(() => delete window.PublicKeyCredential);
  await app.launch();

  await app.pressButton("الدخول بمفتاح المرور");

  await expect(app.getText("جوالك ما يدعم مفاتيح المرور")).toBeVisible();
  await expect(app.getControl("textbox", "الإيميل")).toBeVisible();
});
