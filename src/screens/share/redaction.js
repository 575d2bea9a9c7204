import { createNamePattern } from "../../i18n/namePattern";

const HIDDEN_QUOTE = "«•••»";
// Guillemets can nest once. An unclosed quotation is hidden to the end of the text.
const QUOTATION = /«(?:[^«»]|«[^»]*»?)*»?|["“”][^"“”]*["“”]?/g;

/** Replaces each person's `name` in text with that person's `placeholder`. */
export const hideNames = (text, people) =>
  people.reduce((result, { name, placeholder }) => {
    const pattern = createNamePattern(name);
    return pattern ? result.replace(pattern, (_match, prefix) => prefix + placeholder) : result;
  }, text);

/** Hides the words in quotation marks, and any evidence of several words repeated without them. */
export const hideQuotes = (text, evidence) =>
  evidence
    .filter(({ quote }) => /\s/.test(quote))
    .reduce(
      (result, { quote }) => result.replaceAll(quote, HIDDEN_QUOTE),
      text.replace(QUOTATION, HIDDEN_QUOTE),
    );
