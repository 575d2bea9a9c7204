import { expect, test } from "../browser/fixtures";
import { createPlusHistory } from "../browser/reports";
import { openExportedDocument } from "../browser/sharedFiles";

const MARKUP = '<script>document.title = "x"</script><img src="x">';

const openSession = async (app, user) => {
  await app.launch({ user });
  await app.openRelationship();
  await app.pressControl("tab", "السجل");
  await app.pressButton(/ننتظر وش صار/);
};

test("a free user's export opens the paywall", async ({ app, user, relationship }) => {
  await user.createMessage(relationship);
  await openSession(app, user);

  await app.pressButton("تصدير PDF");

  await expect(app.getText("التصدير من مزايا بلس.")).toBeVisible();
});

test("an exported conversation shows markup as text", async ({ app, server }) => {
  const { user, relationship } = await createPlusHistory(server, 0, { name: "نورة <img>" });
  await user.createMessage(relationship, { text: MARKUP });
  await openSession(app, user);

  const documentPage = await openExportedDocument(app, "تصدير PDF");

  await expect(documentPage.locator("body")).toContainText(MARKUP);
  await expect(documentPage.locator("script, img")).toHaveCount(0);
});

test("an exported PDF embeds the app's font", async ({ app, server }) => {
  await openSession(app, (await createPlusHistory(server, 1)).user);

  const documentPage = await openExportedDocument(app, "تصدير PDF");

  expect((await documentPage.pdf()).toString("latin1")).toContain("IBMPlexSansArabic");
});
