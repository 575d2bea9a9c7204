const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Mn}\u0640]/u;
const HEH = String.fromCodePoint(0x647);
const TATWEEL = String.fromCodePoint(0x640);
const EASTERN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Counts as the server does, so an emoji is one character. */
export const countCodePoints = (text) => Array.from(text).length;

/** Reports whether text has only whitespace and invisible marks. */
export const isBlank = (text) => !VISIBLE_CHARACTER.test(text);

/** Converts Arabic-Indic and Persian digits. Both ranges start at a multiple of 16. */
export const convertToLatinDigits = (text) =>
  text.replace(EASTERN_DIGIT, (digit) => String(digit.codePointAt(0) % 16));

/** Wraps text in bidi isolates, so that its direction cannot reorder the sentence around it. */
export const isolateText = (text) => `\u2068${text}\u2069`;

/** Returns the first letter of a name, skipping an abbreviated title. */
export const getInitial = (name) => {
  const untitledName = name.replace(/^\p{L}\.\s*(?=\p{L})/u, "");
  const [initial = ""] = untitledName.match(/\p{L}/u) ?? untitledName.trim();
  // An isolated heh looks like the digit five, so a tatweel selects its initial form.
  return initial.toUpperCase().replace(HEH, `$&${TATWEEL}`);
};

/** Formats with Latin digits and thousands separators. */
export const formatInteger = (value) => value.toLocaleString("en-US");

export const formatLength = (length, maxLength) =>
  `${formatInteger(length)}/${formatInteger(maxLength)}`;
