import { randomUUID } from "node:crypto";

export const HARSH_DRAFT = "كالعادة نسيت، أصلًا ما يهمك شي يخصني";
export const WIDGET_LINK = "lammah://before-you-send";

export const submitDraft = async (app, draft = HARSH_DRAFT) => {
  await app.fillField("رسالتك", draft);
  await app.pressButton("افحصي الرسالة");
};

export const exhaustDraftChecks = async (user) => {
  const { remaining } = await user.getQuota();
  for (let index = 0; index < remaining.draftChecks; index++)
    await user.callApi("POST", "/draft-checks", { requestId: randomUUID(), draft: HARSH_DRAFT });
};
