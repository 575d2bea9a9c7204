import { hideNames, hideQuotes } from "./redaction";

const hideName = (text, name) => hideNames(text, [{ name, placeholder: "فلان" }]);

test.each([
  ["every occurrence", ["نورة عاتبة، و«نورة» تدري.", "نورة"], "فلان عاتبة، و«فلان» تدري."],
  ["attached prefixes", ["ونورة لنورة وبنورة يانورة", "نورة"], "وفلان لفلان وبفلان يافلان"],
  ["a name after the prefix of comparison", ["مو كنورة", "نورة"], "مو كفلان"],
  ["a name saved with Persian letters", ["قال كريم", "کریم"], "قال فلان"],
  ["a name saved with a bidi mark inside", ["قالت هند", "ه\u200Fند"], "قالت فلان"],
  ["a name spelled like a preposition", ["قالت فيّ", "في"], "قالت فلان"],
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
  ["the description after a name", "هند زميلتي في الدوام", "مضغوطة في الدوام"],
  ["a word that looks like a prefix and the name", "لما", "كلمة وحدة"],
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
  ["single quotation marks", "قالت 'طيب' و‘خلاص’ و‹لا›", "قالت «•••» و«•••» و«•••»"],
  ["a quotation with an apostrophe", "قالت 'I don't care' أمس", "قالت «•••» أمس"],
])("hideQuotes covers %s", (_title, text, expected) => {
  expect(hideQuotes(text, { quotes: [], messageTexts: [] })).toBe(expected);
});

test.each([
  ["in full", "عادي تعودت", "عادي تعودت"],
  ["in part", "عادي تعودت، سوّي اللي يريحك", "اللي يريحك"],
  ["with other punctuation and diacritics", "تعودت.. سوي اللي يريحك", "تعوّدت، سوّي اللي يريحك"],
  ["in another spelling", "اصلا مو فاضيييه", "أصلًا مو فاضية"],
  ["after a conjunction", "في البيت", "وفي البيت"],
  ["with its own quotation marks", 'قلت "لا" وخلاص', 'قلت "لا" وخلاص'],
  ["as one word", "طلقني 💔", "طلقني"],
  ["in another case", "LEAVE me", "leave me"],
])("hideQuotes covers unmarked evidence repeated %s", (_title, quote, repetition) => {
  const actual = hideQuotes(`ردها ${repetition} فيه عتب`, { quotes: [quote], messageTexts: [] });

  expect(actual).toBe("ردها «•••» فيه عتب");
});

test("hideQuotes covers three words of a message that is not evidence", () => {
  const conversation = { quotes: [], messageTexts: ["قالت لي خسرت كل فلوسي أمس"] };

  expect(hideQuotes("قولها خسرت كل فلوسي ثقة", conversation)).toBe("قولها «•••» ثقة");
});

test.each([
  ["one word of longer evidence", { quotes: ["الموضوع انتهى"], messageTexts: [] }],
  ["two words of a message", { quotes: [], messageTexts: ["هي أكبر من أختي"] }],
  ["text when the evidence has no words", { quotes: ["👍"], messageTexts: [] }],
])("hideQuotes keeps %s", (_title, conversation) => {
  const expected = "الموضوع أكبر من عزيمة.";

  expect(hideQuotes(expected, conversation)).toBe(expected);
});
