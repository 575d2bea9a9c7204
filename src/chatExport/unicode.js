/** Invisible bidirectional control characters. */
export const MARKS = "\u061C\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2066\u2067\u2068\u2069";
export const MARK_PATTERN = `[${MARKS}]`;
/** ASCII, Arabic-Indic and Extended Arabic-Indic digits. */
export const DIGIT_PATTERN = "[0-9\u0660-\u0669\u06F0-\u06F9]";

const WHITESPACE =
  "\t\n\v\f\r \u0085\u00A0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009" +
  "\u200A\u2028\u2029\u202F\u205F\u3000";

/** Returns a membership test for UTF-16 code units. */
export function createCodeTest(characters) {
  const table = new Uint8Array(0x10000);
  for (const character of characters) table[character.charCodeAt(0)] = 1;
  return (code) => table[code] === 1;
}

export const isMarkCode = createCodeTest(MARKS);
const isTrimmedCode = createCodeTest(MARKS + WHITESPACE);

/** Returns the index of the first character that is neither whitespace nor a mark. */
export function findTextStart(text) {
  let start = 0;
  while (start < text.length && isTrimmedCode(text.charCodeAt(start))) start += 1;
  return start;
}

/** Strips whitespace and marks from the end. */
export function trimTextEnd(text) {
  let end = text.length;
  while (end > 0 && isTrimmedCode(text.charCodeAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** Strips whitespace and marks from both ends. */
export function trimText(text) {
  return trimTextEnd(text.slice(findTextStart(text)));
}

/** Returns the value of a DIGIT_PATTERN code unit, or -1 for any other. */
export function getDigitValue(code) {
  if (code >= 0x30 && code <= 0x39) return code - 0x30;
  if (code >= 0x660 && code <= 0x669) return code - 0x660;
  if (code >= 0x6f0 && code <= 0x6f9) return code - 0x6f0;
  return -1;
}

/**
 * Returns regular expression source that matches any of `strings` literally, with any run of
 * `ignoredPattern` between two characters.
 */
export function createLoosePattern(strings, ignoredPattern) {
  const escapeCharacter = (char) => char.replace(/[\\^$.*+?()[\]{}|]/, "\\$&");
  const alternatives = strings.map((string) =>
    [...string].map(escapeCharacter).join(`${ignoredPattern}*`),
  );
  return `(?:${alternatives.join("|")})`;
}
