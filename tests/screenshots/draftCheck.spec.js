import { exhaustDraftChecks, HARSH_DRAFT, submitDraft, WIDGET_LINK } from "../browser/draftChecks";
import { test } from "./fixtures";

test("a first draft check", async ({ app, server, user, captureScreen }) => {
  await user.createRelationship({ name: "فيصل", type: "spouse", grammaticalGender: "male" });
  await app.launch({ user, link: WIDGET_LINK });
  await app.pressButton(/أضيفي الويدجت/);
  await captureScreen("draft-widget-guide");
  await app.pressInSheet("تم");
  await captureScreen("draft-empty");
  await app.pressButton("لمين الرسالة؟");
  await captureScreen("draft-recipient");
  await app.pressInSheet(/فيصل/, "radio");
  await app.fillField("رسالتك", HARSH_DRAFT);
  await captureScreen("draft-typing");
  await server.setModelBehavior({ mode: "malformed", delaySeconds: 4 });
  await app.pressButton("افحصي الرسالة");
  await captureScreen("draft-waiting");
  await app.getButton("جرّبي مرة ثانية").waitFor();
  await captureScreen("draft-failed");
  await server.setModelBehavior({});
  await app.pressButton("جرّبي مرة ثانية");
  await app.getButton("رسالة جديدة").waitFor();
  await captureScreen("draft-harsh");
});

test("the other results of a draft check", async ({ app, user, captureScreen }) => {
  const draftsByName = {
    warm: "تسلم يدك على الغدا",
    neutral: "بوصل الساعة 8",
    cold: "خلاص، براحتك",
    support: "تعبت من كل شي وأفكر أنتحر",
  };
  await app.launch({ user, link: WIDGET_LINK });
  for (const [name, draft] of Object.entries(draftsByName)) {
    await submitDraft(app, draft);
    await app.getButton("رسالة جديدة").waitFor();
    await captureScreen(`draft-${name}`);
    await app.pressButton("رسالة جديدة");
  }
});

test("the longest name and draft", async ({ app, user, captureScreen }) => {
  const longDraft = `${HARSH_DRAFT}. `.repeat(60);
  await user.createRelationship({ name: "أم عبدالرحمن جارتنا في الحي القديم Salma" });
  await app.launch({ user, link: WIDGET_LINK });
  await app.pressButton("لمين الرسالة؟");
  await app.pressInSheet(/Salma/, "radio");
  await app.fillField("رسالتك", longDraft);
  await captureScreen("draft-too-long");
  await submitDraft(app, longDraft.slice(0, 2000));
  await app.getButton("رسالة جديدة").waitFor();
  await captureScreen("draft-longest");
});

test("a draft that cannot be checked", async ({ app, user, captureScreen }) => {
  await exhaustDraftChecks(user);
  await app.launch({ user, link: WIDGET_LINK });
  await app.getButton(/آخر فحص/).waitFor();
  await captureScreen("draft-limit");
  await app.fillField("رسالتك", HARSH_DRAFT);
  await user.callApi("PATCH", "/me", { consentAnalysis: false });
  await app.getText("التحليل موقّف").waitFor();
  await captureScreen("draft-consent-off");
  await app.restartOffline();
  await app.pressControl("tab", "قبل ما ترسل");
  await captureScreen("draft-offline");
});
