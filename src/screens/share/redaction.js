import { createNamePattern } from "../../i18n/namePattern";
import { normalizeWord } from "../../i18n/normalizeWord";

const MASK = "•••";
const ADJACENT_MASKS = /•••(?:[\s,\u060C]*•••)*/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*/gu;

// Guillemets can nest once. An unclosed quotation is hidden to the end of the text.
const QUOTATION = /«(?:[^«»]|«[^»]*»?)*»?|["“”„][^"“”]*["“”]?|['‘’‹](?:\w['’]\w|[^'‘’›])*['‘’›]?/g;

// How many consecutive words of a source count as a quote when they have no quotation marks.
const EVIDENCE_PHRASE_LENGTH = 2;
const MESSAGE_PHRASE_LENGTH = 3;

/** Replaces each person's `name` in text with that person's `placeholder`. */
export const hideNames = (text, people) =>
  people.reduce((result, { name, placeholder }) => {
    const pattern = createNamePattern(name);
    return pattern ? result.replace(pattern, (_match, prefix) => prefix + placeholder) : result;
  }, text);

const listWords = (text) => (text.match(WORD) ?? []).map(normalizeWord);

/** Returns every run of `wordCount` words. A run's index is that of its first word. */
const listPhrases = (words, wordCount) =>
  words.slice(wordCount - 1).map((_word, index) => words.slice(index, index + wordCount).join(" "));

const maskPhrases = (text, phrases) => {
  const words = listWords(text);
  const isMasked = words.map(() => false);
  for (let wordCount = 1; wordCount <= MESSAGE_PHRASE_LENGTH; wordCount++) {
    listPhrases(words, wordCount).forEach((phrase, index) => {
      if (phrases.has(phrase)) isMasked.fill(true, index, index + wordCount);
    });
  }
  let wordIndex = 0;
  return text.replace(WORD, (word) => (isMasked[wordIndex++] ? MASK : word));
};

/** Hides the words in quotation marks, and the phrases repeated from `quotes` or `messageTexts`. */
export const hideQuotes = (text, { quotes, messageTexts }) => {
  const phrases = new Set([
    ...quotes
      .map(listWords)
      .flatMap((words) => listPhrases(words, Math.min(words.length, EVIDENCE_PHRASE_LENGTH))),
    ...messageTexts.map(listWords).flatMap((words) => listPhrases(words, MESSAGE_PHRASE_LENGTH)),
  ]);
  return maskPhrases(text, phrases).replace(QUOTATION, MASK).replace(ADJACENT_MASKS, `«${MASK}»`);
};
