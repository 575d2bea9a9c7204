import { hideNames, hideQuotes } from "./redaction";

const hideName = (text, name) => hideNames(text, [{ name, placeholder: "فلان" }]);

test.each([
  ["every occurrence", ["نورة عاتبة، و«نورة» تدري.", "نورة"], "فلان عاتبة، و«فلان» تدري."],
  ["attached prefixes", ["ونورة لنورة وبنورة يانورة", "نورة"], "وفلان لفلان وبفلان يافلان"],
  ["the spellings of a final vowel", ["نوره، نورا", "نورة"], "فلان، فلان"],
  ["hamza variants", ["احمد، إحمد", "أحمد"], "فلان، فلان"],
  ["a dropped final hamza", ["اسما، أسماء", "أسماء"], "فلان، فلان"],
  ["diacritics, tatweel and repeats", ["نُورَة، نـــورة، نووورة", "نورة"], "فلان، فلان، فلان"],
  ["each part of a longer name", ["نورة، للقحطاني", "نورة القحطاني"], "فلان، لفلان"],
  ["a full name as one placeholder", ["مع نورة القحطاني", "نورة القحطاني"], "مع فلان"],
  ["a compound name", ["عبدالله، عبد الله، إن شاء الله", "عبد الله"], "فلان، فلان، إن شاء الله"],
  ["a name saved with a title", ["قالت هند", "أ. هند"], "قالت فلان"],
  ["a name saved with emoji", ["قالت نورة", "❤️نـورة❤️"], "قالت فلان"],
  ["a teknonym", ["أبو فهد، ابوفهد", "ابوفهد"], "أبو فلان، فلان"],
  ["a Latin name in any case", ["SARA وsara", "Sara (work)"], "فلان وفلان"],
])("hideNames replaces %s", (_title, [text, name], expected) => {
  expect(hideName(text, name)).toBe(expected);
});

test.each([
  ["a longer word", "هند", "مهندسة"],
  ["a preposition spelled like the name", "علي", "على راحتك، والقهوة عليّ"],
  ["a kinship term", "أمي", "قالت أمي"],
  ["text when the name has no letters", ".*", "كلام"],
])("hideNames keeps %s", (_title, name, expected) => {
  expect(hideName(expected, name)).toBe(expected);
});

test.each([
  ["guillemets", "كلمة «تعودت» و«براحتك» عتب", "كلمة «•••» و«•••» عتب"],
  ["other quotation marks", 'قالت "طيب" و“خلاص”', "قالت «•••» و«•••»"],
  ["a nested quotation", "قالت «قال «لا» وراح» أمس", "قالت «•••» أمس"],
  ["an unclosed quotation", "قالت «ما أبي", "قالت «•••»"],
  ["evidence without marks", "ردها عادي تعودت فيه عتب", "ردها «•••» فيه عتب"],
])("hideQuotes covers %s", (_title, text, expected) => {
  expect(hideQuotes(text, [{ quote: "عادي تعودت" }])).toBe(expected);
});
