import { SITUATION } from "../browser/DevServer";
import { expect, test } from "../browser/fixtures";

const LONG_SITUATION = `${SITUATION}. `.repeat(30);

// One reading is taller than the list at this size.
test.use({ viewport: { width: 320, height: 568 } });

test("the answer to a long message is shown from its start", async ({
  app,
  user,
  relationship,
}) => {
  await app.launch({ user });
  await app.openRelationship(relationship.name);

  await app.sendSituation(LONG_SITUATION);

  await expect(app.getText("الأقرب إنها عاتبة")).toBeInViewport();
});

test("Retry is in view when a long first message fails", async ({
  app,
  server,
  user,
  relationship,
}) => {
  await server.setModelBehavior({ mode: "fail" });
  await app.launch({ user });
  await app.openRelationship(relationship.name);

  await app.sendSituation(LONG_SITUATION);

  await expect(app.getButton("جرّبي مرة ثانية")).toBeInViewport();
});

test("a regenerated reading is shown from its start", async ({ app, user, relationship }) => {
  await user.createMessage(relationship);
  await app.launch({ user });
  await app.openRelationship();
  await app.getButton("موضوع جديد").hover();

  await app.pressButton("قراءة ثانية");

  await expect(app.getText("من زاوية ثانية")).toBeInViewport();
});

test.describe("with more than one page", () => {
  test.use({ isSeeded: true });

  test("sending after loading older messages shows the new exchange", async ({
    app,
    page,
    server,
  }) => {
    const user = await server.createUser({ email: "plus@lammah.test" });
    const relationship = await user.createRelationship({ name: "ريما" });
    const { sessionId } = (await user.createMessage(relationship)).userMessage;
    for (let index = 0; index < 11; index++) await user.createMessage(relationship, { sessionId });
    await app.launch({ user });
    await app.openRelationship(relationship.name);
    const olderPage = page.waitForResponse(/messages\?cursor=/);
    await app.pressButton("عرض الأقدم");
    await olderPage;

    await app.sendSituation("طيب وش أقول لها الحين؟");

    await expect(app.getText("ما قالته بصراحة")).toBeInViewport();
  });
});
