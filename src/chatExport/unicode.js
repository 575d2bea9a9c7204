/** Invisible bidirectional control characters. */
export const MARKS = "\u061C\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2066\u2067\u2068\u2069";
export const MARK_PATTERN = `[${MARKS}]`;
/** ASCII, Arabic-Indic and Extended Arabic-Indic digits. */
export const DIGIT_PATTERN = "[0-9\u0660-\u0669\u06F0-\u06F9]";

const WHITESPACE =
  "\t\n\v\f\r \u0085\u00A0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009" +
  "\u200A\u2028\u2029\u202F\u205F\u3000";
const TRIMMED_CODES = new Set([...MARKS, ...WHITESPACE].map((char) => char.charCodeAt(0)));

/** Returns the index of the first character that is neither whitespace nor a mark. */
export function findTextStart(text) {
  let start = 0;
  while (start < text.length && TRIMMED_CODES.has(text.charCodeAt(start))) start += 1;
  return start;
}

/** Strips whitespace and marks from the end. */
export function trimTextEnd(text) {
  let end = text.length;
  while (end > 0 && TRIMMED_CODES.has(text.charCodeAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** Strips whitespace and marks from both ends. */
export function trimText(text) {
  return trimTextEnd(text.slice(findTextStart(text)));
}

/** Reads the DIGIT_PATTERN characters of `text` as one integer, skipping all other characters. */
export function parseDigits(text) {
  let value = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    if (code >= 0x30 && code <= 0x39) value = value * 10 + code - 0x30;
    else if (code >= 0x660 && code <= 0x669) value = value * 10 + code - 0x660;
    else if (code >= 0x6f0 && code <= 0x6f9) value = value * 10 + code - 0x6f0;
  }
  return value;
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
