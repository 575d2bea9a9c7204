import { SITUATION } from "../browser/DevServer";
import { interruptRequests, test } from "./fixtures";

test("a first reading", async ({ app, server, user, relationship, captureScreen }) => {
  await app.launch({ user });
  await app.openRelationship(relationship.name);
  await captureScreen("chat-empty");
  await app.pressControl("tab", "المؤشرات");
  await captureScreen("indicators-empty");
  await app.pressControl("tab", "السجل");
  await captureScreen("history-empty");
  await app.pressControl("tab", "المحادثة");
  await app.pressButton(/أسلوب المساعدة/);
  await captureScreen("chat-help-style");
  await app.pressInSheet(/رأي صريح/, "radio");
  await server.setModelBehavior({ mode: "refuse", delaySeconds: 6 });
  await app.sendSituation(SITUATION);
  await captureScreen("chat-waiting");
  await app.getText("ما كملت القراءة").waitFor();
  await captureScreen("chat-failed");
  await server.setModelBehavior({});
  await app.pressButton("جرّبي مرة ثانية");
  await captureScreen("chat-reading");
  await app.sendSituation("تعبت من كل شي وأفكر أنتحر");
  await captureScreen("chat-support-self-harm");
  await app.sendSituation("أخوي ضربني وهددني بالقتل");
  await captureScreen("chat-support-violence");
});

test("the longest name and text at the limit", async ({ app, user, captureScreen }) => {
  const name = "أم عبدالرحمن جارتنا في الحي القديم Salma";
  await user.exhaustReplies(await user.createRelationship({ name }));
  await app.launch({ user });
  await app.getText(name).waitFor();
  await captureScreen("home-limit");
  await app.openRelationship(name);
  await app.fillField("وش صار؟", `${SITUATION} `.repeat(80));
  await captureScreen("chat-longest");
  await app.sendSituation(SITUATION);
  await captureScreen("chat-limit");
});

for (const outcome of ["hang", "fail"]) {
  test(`the tabs when their requests ${outcome}`, async ({
    app,
    page,
    user,
    relationship,
    captureScreen,
  }) => {
    await user.createMessage(relationship);
    await interruptRequests(page, /messages|sessions|indicators/, outcome);
    await app.launch({ user });
    await app.openRelationship();
    await captureScreen(`chat-${outcome}`);
    await app.pressControl("tab", "المؤشرات");
    await captureScreen(`indicators-${outcome}`);
    await app.pressControl("tab", "السجل");
    await captureScreen(`history-${outcome}`);
  });
}
