import { WHATSAPP_STRINGS } from "../localeStrings.js";
import { createLoosePattern, DIGIT_PATTERN, MARK_PATTERN } from "../unicode.js";

/**
 * What all headers of one file have in common. A line of any other shape is message text.
 * @typedef {object} HeaderShape
 * @property {boolean} isIos `[DATE TIME] ` instead of Android's `DATE TIME - `.
 * @property {boolean} isYearFirst
 * @property {string} separator Between the numbers of the date.
 * @property {string} comma After the date; empty when there is none.
 * @property {boolean} hasSeconds
 * @property {boolean} hasDayPeriod
 */

const MARK_RUN = `${MARK_PATTERN}*`;
const joinPatterns = (...patterns) => patterns.filter(Boolean).join(MARK_RUN);
const matchAny = (strings) => createLoosePattern(strings, MARK_PATTERN);
const matchOptional = (...patterns) => `(?:${MARK_RUN}${joinPatterns(...patterns)})?`;

const SPACE = "[ \u00A0\u202F]";
const ONE_OR_TWO_DIGITS = DIGIT_PATTERN + matchOptional(DIGIT_PATTERN);
const TWO_DIGITS = joinPatterns(DIGIT_PATTERN, DIGIT_PATTERN);
const FOUR_DIGITS = joinPatterns(TWO_DIGITS, TWO_DIGITS);
const TWO_OR_FOUR_DIGITS = TWO_DIGITS + matchOptional(TWO_DIGITS);
const OPTIONAL_ERA = matchOptional(SPACE, matchAny(WHATSAPP_STRINGS.hijriEra));
const OPTIONAL_DOT = matchOptional("\\.");
const LATIN_PERIOD_SUFFIX = `${OPTIONAL_DOT}${matchOptional(SPACE)}${MARK_RUN}[Mm]${OPTIONAL_DOT}`;
const ARABIC_PERIOD = matchAny([...WHATSAPP_STRINGS.beforeNoon, ...WHATSAPP_STRINGS.afterNoon]);
const DAY_PERIOD = `(?:[AaPp]${LATIN_PERIOD_SUFFIX}|${ARABIC_PERIOD})`;

// A permissive pattern, for a line without marks, that captures the features of its shape.
const SHAPE_FEATURES = new RegExp(
  `^(\\[)?(${DIGIT_PATTERN}+)([/.-])${DIGIT_PATTERN}+\\3${DIGIT_PATTERN}+${OPTIONAL_ERA}` +
    `(${matchAny(WHATSAPP_STRINGS.dateComma)}?)${SPACE}${DIGIT_PATTERN}+:${TWO_DIGITS}` +
    `(:${TWO_DIGITS})?${SPACE}?(${DAY_PERIOD})?`,
);
const ALL_MARKS = new RegExp(MARK_PATTERN, "g");

/** @returns {HeaderShape | null} Null when `line` does not start with a date and a time. */
export function inferHeaderShape(line) {
  const match = SHAPE_FEATURES.exec(line.replace(ALL_MARKS, ""));
  if (!match) return null;
  const [, bracket, firstNumber, separator, comma, seconds, dayPeriod] = match;
  return {
    isIos: Boolean(bracket),
    isYearFirst: firstNumber.length === 4,
    separator,
    comma,
    hasSeconds: Boolean(seconds),
    hasDayPeriod: Boolean(dayPeriod),
  };
}

/** Returns a sticky pattern for the headers of `shape`, with marks allowed at every position. */
export function createHeaderRegExp(shape) {
  const separator = matchAny([shape.separator]);
  const date = shape.isYearFirst
    ? joinPatterns(FOUR_DIGITS, separator, ONE_OR_TWO_DIGITS, separator, ONE_OR_TWO_DIGITS)
    : joinPatterns(ONE_OR_TWO_DIGITS, separator, ONE_OR_TWO_DIGITS, separator, TWO_OR_FOUR_DIGITS);
  const time = joinPatterns(
    ONE_OR_TWO_DIGITS,
    ":",
    TWO_DIGITS,
    shape.hasSeconds && joinPatterns(":", TWO_DIGITS),
    shape.hasDayPeriod && `(?:${SPACE}${MARK_RUN})?${DAY_PERIOD}`,
  );
  const timestamp = joinPatterns(date + OPTIONAL_ERA, shape.comma, SPACE, time);
  const header = shape.isIos
    ? joinPatterns("\\[", timestamp, "\\]", SPACE)
    : joinPatterns(timestamp, SPACE, "-", SPACE);
  return new RegExp(MARK_RUN + header, "y");
}
