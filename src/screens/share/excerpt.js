// The minimum length skips an abbreviated title, and the last lookahead a stop inside a quotation.
const SENTENCE = /.{8,}?[.!?\u061F](?= )(?![^«]*»)|.+/g;

/** Splits one line of text. Each sentence after the first keeps its leading space. */
export const listSentences = (text) => text.match(SENTENCE) ?? [];

const truncateAtWord = (text, maxLength) =>
  `${Array.from(text).slice(0, maxLength).join("").replace(/ \S*$/, "")}…`;

/** Returns, on one line, the first sentences that fit in `maxLength`, or else the first words. */
export const createExcerpt = (text, maxLength) => {
  let excerpt = "";
  for (const sentence of listSentences(text.replace(/\s+/g, " ").trim())) {
    if (excerpt.length + sentence.length > maxLength)
      return excerpt || truncateAtWord(sentence, maxLength);
    excerpt += sentence;
  }
  return excerpt;
};
