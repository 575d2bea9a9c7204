import { createLoosePattern, MARKS } from "../unicode.js";

export const DIACRITIC_RANGE = "\u064B-\u0652";

const IGNORED_PATTERN = `[${MARKS}${DIACRITIC_RANGE}]`;
const ALL_IGNORED = new RegExp(IGNORED_PATTERN, "g");

/** Matches the end of a body, after any whitespace, marks and diacritics. */
export const BODY_END_PATTERN = `[\\s${MARKS}${DIACRITIC_RANGE}]*$`;

/** Removes the marks and Arabic diacritics that comparisons ignore. */
export function normalizeText(text) {
  return text.replace(ALL_IGNORED, "");
}

/** Returns regular expression source that matches any of `strings`, normalized or not. */
export function createBodyPattern(strings) {
  return createLoosePattern(strings.map(normalizeText), IGNORED_PATTERN);
}
