import { expect, test } from "../browser/fixtures";
import { purchaseWithFailedUpload } from "../browser/purchases";

const getPlan = async (user) => (await user.getQuota()).plan;

test("a purchase at the limit returns to the typed text, which can then be sent", async ({
  app,
  user,
  relationship,
}) => {
  const expected = "طيب وش أقول لها الحين؟";
  await user.exhaustReplies(relationship);
  await app.launch({ user });
  await app.openRelationship();
  await app.sendSituation(expected);

  await app.pressButton("اشتركي شهريًا");

  await expect(app.getControl("textbox", "وش صار؟")).toHaveValue(expected);
  await app.pressButton("إرسال");
  await expect
    .poll(() => user.getQuota())
    .toMatchObject({ plan: "plus_monthly", remaining: { replies: 89 } });
});

test("an expired subscription returns to free and keeps its readings", async ({
  app,
  user,
  relationship,
}) => {
  await app.launch({ user });
  await app.pressButton("باقي 10 ردود");
  await app.pressControl("radio", /أسبوعي/);
  await app.pressButton("اشتركي أسبوعيًا");
  await app.getButton("باقي 100 رد").waitFor();
  const { assistantMessage } = await user.createMessage(relationship);

  await app.pressButton("Expire subscription");

  await expect(app.getButton("باقي 10 ردود")).toBeVisible();
  await app.openRelationship();
  await expect(app.getText(assistantMessage.reading.suggestedReply)).toBeVisible();
});

test("a paywall without plans leads to the invite", async ({ app, user }) => {
  await app.launch({ user });
  await app.pressButton("No plans");
  await app.pressButton("باقي 10 ردود");

  await app.pressButton("دعوة صديق");

  await expect(app.getButton("مشاركة الرابط")).toBeVisible();
});

test.describe("on the paywall", () => {
  test.beforeEach(async ({ app, user }) => {
    await app.launch({ user });
    await app.pressButton("باقي 10 ردود");
  });

  test("a cancelled purchase keeps the offer open with no error", async ({ app, page, user }) => {
    await app.pressButton("Purchase is cancelled");
    const statusCheck = page.waitForResponse("**/dev/subscription");

    await app.pressButton("اشتركي شهريًا");
    await statusCheck;

    await expect(app.getButton("اشتركي شهريًا")).toBeEnabled();
    await expect(page.getByRole("alert")).toHaveCount(0);
    expect(await getPlan(user)).toBe("free");
  });

  test("a failed purchase says so and grants nothing", async ({ app, page, user }) => {
    await app.pressButton("Purchase fails");

    await app.pressButton("اشتركي شهريًا");

    await expect(page.getByRole("alert")).toContainText("ما تم الدفع");
    expect(await getPlan(user)).toBe("free");
  });

  test("the next launch recovers a purchase whose upload failed", async ({ app, page }) => {
    await purchaseWithFailedUpload(app);

    await page.reload();

    await expect(app.getButton("باقي 100 رد")).toBeVisible();
  });

  test("Restore recovers a purchase whose upload failed", async ({ app }) => {
    await purchaseWithFailedUpload(app);

    await app.pressButton("استعادة الاشتراك");

    await expect(app.getButton("باقي 100 رد")).toBeVisible();
  });
});
