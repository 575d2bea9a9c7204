import { WHATSAPP_STRINGS } from "../localeStrings.js";
import {
  createLoosePattern,
  DIGIT_PATTERN,
  findTextStart,
  MARK_PATTERN,
  parseDigits,
} from "../unicode.js";

/**
 * What all headers of one file have in common. A line of any other shape is message text.
 * @typedef {object} HeaderShape
 * @property {boolean} isIos `[DATE TIME] ` instead of Android's `DATE TIME - `.
 * @property {boolean} isYearFirst
 * @property {string} separator Between the numbers of the date.
 * @property {string} comma After the date; empty when there is none.
 * @property {boolean} hasSeconds
 * @property {boolean} hasDayPeriod
 *
 * @typedef {object} Header
 * @property {number} start Index of the header's line in the transcript.
 * @property {number} end Index of the first character after the header.
 * @property {number[]} dateNumbers The three numbers as written. Consecutive headers of one day
 *   share the array.
 * @property {number} secondOfDay
 */

const LINES_PER_BATCH = 1000;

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
const BEFORE_NOON = `[Aa]${LATIN_PERIOD_SUFFIX}|${matchAny(WHATSAPP_STRINGS.beforeNoon)}`;
const AFTER_NOON = `[Pp]${LATIN_PERIOD_SUFFIX}|${matchAny(WHATSAPP_STRINGS.afterNoon)}`;

// A permissive pattern, for a line without marks, that captures the features of its shape.
const SHAPE_FEATURES = new RegExp(
  `^(\\[)?(${DIGIT_PATTERN}+)([/.-])${DIGIT_PATTERN}+\\3${DIGIT_PATTERN}+${OPTIONAL_ERA}` +
    `(${matchAny(WHATSAPP_STRINGS.dateComma)}?)${SPACE}${DIGIT_PATTERN}+:${TWO_DIGITS}` +
    `(:${TWO_DIGITS})?${SPACE}?(${BEFORE_NOON}|${AFTER_NOON})?`,
);
const ALL_MARKS = new RegExp(MARK_PATTERN, "g");
const MAX_HEADER_LENGTH = 256;

/** Returns a sticky pattern that captures the date, hour, minute, second and a PM day period. */
function createHeaderRegExp(shape) {
  const separator = matchAny([shape.separator]);
  const date = shape.isYearFirst
    ? joinPatterns(FOUR_DIGITS, separator, ONE_OR_TWO_DIGITS, separator, ONE_OR_TWO_DIGITS)
    : joinPatterns(ONE_OR_TWO_DIGITS, separator, ONE_OR_TWO_DIGITS, separator, TWO_OR_FOUR_DIGITS);
  const hourAndMinute = joinPatterns(`(${ONE_OR_TWO_DIGITS})`, ":", `(${TWO_DIGITS})`);
  const second = shape.hasSeconds ? MARK_RUN + joinPatterns(":", `(${TWO_DIGITS})`) : "()";
  const dayPeriod = shape.hasDayPeriod
    ? joinPatterns(matchOptional(SPACE), `(?:${BEFORE_NOON}|(${AFTER_NOON}))`)
    : "";
  const timestamp = joinPatterns(
    `(${date})${OPTIONAL_ERA}`,
    shape.comma,
    SPACE,
    hourAndMinute + second + dayPeriod,
  );
  const header = shape.isIos
    ? joinPatterns("\\[", timestamp, "\\]", SPACE)
    : joinPatterns(timestamp, SPACE, "-", SPACE);
  return new RegExp(MARK_RUN + header, "y");
}

/** Returns null when the matched time does not exist. */
function getSecondOfDay(match, hasDayPeriod) {
  const writtenHour = parseDigits(match[2]);
  const minute = parseDigits(match[3]);
  const second = parseDigits(match[4]);
  const isAfterNoon = match[5] !== undefined;
  if (writtenHour > (hasDayPeriod ? 12 : 23) || minute > 59 || second > 59) return null;
  const hour = hasDayPeriod ? (writtenHour % 12) + (isAfterNoon ? 12 : 0) : writtenHour;
  return hour * 3600 + minute * 60 + second;
}

/** Returns a function that reads the Header at a line start of `text`, or returns null. */
function createHeaderReader(text, shape) {
  const headerRegExp = createHeaderRegExp(shape);
  let dateText;
  let dateNumbers;

  return (start) => {
    headerRegExp.lastIndex = start;
    const match = headerRegExp.exec(text);
    const secondOfDay = match && getSecondOfDay(match, shape.hasDayPeriod);
    if (secondOfDay === null) return null;
    if (match[1] !== dateText) {
      dateText = match[1];
      dateNumbers = dateText.split(shape.separator).map(parseDigits);
    }
    return { start, end: headerRegExp.lastIndex, dateNumbers, secondOfDay };
  };
}

/** @returns {HeaderShape | null} Null when the first non-blank line is not a header. */
export function detectHeaderShape(text) {
  const start = text.lastIndexOf("\n", findTextStart(text)) + 1;
  const prefix = text.slice(start, start + MAX_HEADER_LENGTH).replace(ALL_MARKS, "");
  const match = SHAPE_FEATURES.exec(prefix);
  if (!match) return null;
  const [, bracket, firstNumber, separator, comma, seconds, dayPeriod] = match;
  const shape = {
    isIos: Boolean(bracket),
    isYearFirst: firstNumber.length === 4,
    separator,
    comma,
    hasSeconds: Boolean(seconds),
    hasDayPeriod: Boolean(dayPeriod),
  };
  const readHeader = createHeaderReader(text, shape);
  return readHeader(start) ? shape : null;
}

/** @returns {Promise<Header[]>} Every header of `shape` that starts a line. */
export async function findHeaders(text, shape, checkpoint) {
  const readHeader = createHeaderReader(text, shape);
  const headers = [];
  let lineStart = 0;
  for (let lineIndex = 0; lineStart < text.length; lineIndex += 1) {
    if (lineIndex % LINES_PER_BATCH === 0) await checkpoint(lineStart / text.length);
    const header = readHeader(lineStart);
    if (header) headers.push(header);
    const lineEnd = text.indexOf("\n", lineStart);
    lineStart = lineEnd === -1 ? text.length : lineEnd + 1;
  }
  return headers;
}
