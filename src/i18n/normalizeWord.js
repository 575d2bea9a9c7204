/** Returns one form for the common spellings of a word, without its attached conjunction. */
export const normalizeWord = (word) =>
  word
    // Decomposition turns a hamza above or below a letter into a mark.
    .normalize("NFKD")
    .replace(/[\p{M}\p{Cf}\u0640]/gu, "")
    .toLowerCase()
    .replaceAll("ة", "ه")
    .replaceAll("ى", "ي")
    .replace(/(\p{L})\1+/gu, "$1")
    .replace(/^[وف]+(?=.)/, "");
