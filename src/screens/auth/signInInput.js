import { convertToLatinDigits } from "../../utils/text";

export const CODE_LENGTH = 6;

/** Removes the spaces, bidi marks and Arabic digits that an Arabic keyboard or a paste adds. */
export const normalizeEmail = (text) =>
  convertToLatinDigits(text)
    .replace(/[\s\p{Cf}]/gu, "")
    .toLowerCase();

/** Returns the code in typed or pasted text, which may be the whole mail. */
export const extractCode = (text) => {
  const latinText = convertToLatinDigits(text);
  return latinText.match(/\b\d{6}\b/)?.[0] ?? latinText.replace(/\D/g, "").slice(-CODE_LENGTH);
};
