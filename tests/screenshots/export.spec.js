import { createPlusHistory, openReports } from "../browser/reports";
import { openExportedDocument } from "../browser/sharedFiles";
import { test } from "./fixtures";

const savePdf = async (app, buttonName, name) => {
  const documentPage = await openExportedDocument(app, buttonName);
  await documentPage.pdf({ path: `artifacts/shared/${name}.pdf`, preferCSSPageSize: true });
  await documentPage.close();
};

test("the PDF of a conversation of several pages", async ({ app, server }) => {
  const { user, relationship } = await createPlusHistory(server, 0);
  const { sessionId } = (await user.createMessage(relationship)).userMessage;
  const texts = [
    "كتبت لي: <script>alert(1)</script>\nوما فهمت & ما ردّيت",
    "ما ردّت عليّ يومين. ".repeat(40),
  ];
  for (const text of texts) await user.createMessage(relationship, { sessionId, text });
  await user.callApi("PUT", `/sessions/${sessionId}/outcome`, { outcomeNote: "تصالحنا" });
  await app.launch({ user });
  await app.openRelationship();
  await app.pressControl("tab", "السجل");
  await app.pressButton(/انتهت/);
  await savePdf(app, "تصدير PDF", "conversation");
});

test.describe("with history", () => {
  test.use({ isSeeded: true });

  test("the PDFs of a card and a report", async ({ app, server }) => {
    await app.launch({ user: await server.createUser({ email: "plus@lammah.test" }) });
    await app.pressButton("بطاقة العلاقة");
    await savePdf(app, "تصدير", "card");
    await app.pressButton("رجوع");
    await openReports(app);
    await app.pressButton(/علاقة متينة/);
    await savePdf(app, "تصدير PDF", "report");
  });
});
