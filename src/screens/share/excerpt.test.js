import { createExcerpt, listSentences } from "./excerpt";

test.each([
  ["keeps text that fits", "غالبًا مشغولة. لا تستعجلين", "غالبًا مشغولة. لا تستعجلين"],
  ["ends at a sentence", "غالبًا مشغولة. والموضوع ما له علاقة فيك.", "غالبًا مشغولة."],
  [
    "cuts a long sentence at a word",
    "غالبًا مشغولة والموضوع ما له علاقة فيك",
    "غالبًا مشغولة والموضوع ما له…",
  ],
  ["keeps an emoji whole", "😂".repeat(40), `${"😂".repeat(30)}…`],
  ["joins lines", "طيب\n\n\nخلاص", "طيب خلاص"],
  ["accepts empty text", "", ""],
])("createExcerpt %s", (_title, text, expected) => {
  expect(createExcerpt(text, 30)).toBe(expected);
});

test("listSentences does not split inside a quotation", () => {
  const actual = listSentences("لما قالت «لا خلاص. براحتك» كانت عاتبة. كلّميها.");

  expect(actual).toEqual(["لما قالت «لا خلاص. براحتك» كانت عاتبة.", " كلّميها."]);
});
