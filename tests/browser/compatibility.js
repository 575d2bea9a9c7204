import { randomUUID } from "node:crypto";

export const OWNER_ANSWERS = [5, 4, 4, 3, 5, 4, 5, 5, 4, 4, 3, 4];
export const PARTNER_ANSWERS = [5, 4, 4, 4, 2, 3, 3, 3, 4, 5, 3, 4];

const ANSWER_LABELS = ["أبد مو أنا", "نادر", "على حسب", "غالبًا", "هذا أنا بالضبط"];

const getToken = ({ linkUrl }) => linkUrl.split("/").at(-1);

/** Returns the new test with the `link` that opens the app. */
export const createCompatibilityTest = async (owner, overrides) => {
  const input = {
    requestId: randomUUID(),
    context: "couple",
    answers: OWNER_ANSWERS,
    ...overrides,
  };
  const test = await owner.callApi("POST", "/compatibility-tests", input);
  return { ...test, link: `lammah://test/${getToken(test)}` };
};

export const answerCompatibilityTest = (partner, test, answers = PARTNER_ANSWERS) =>
  partner.callApi("POST", `/compatibility-links/${getToken(test)}/answers`, { answers });

/** Selects answers from the open question on, and stays on the last question that it answers. */
export const selectAnswers = async (app, answers) => {
  for (const [index, answer] of answers.entries()) {
    if (index > 0) await app.pressButton("التالي");
    await app.pressControl("radio", ANSWER_LABELS[answer - 1]);
  }
};

export const submitAnswers = async (app, answers) => {
  await selectAnswers(app, answers);
  await app.pressButton("اعتماد إجاباتي");
};
