const WORD_CHARACTER = "[\\p{L}\\p{M}]";
const DECORATIONS = "[\\p{M}\\p{Cf}\\u0640]*";

// An attached conjunction, then an attached preposition or vocative. كلمة is not ك and the name لما.
const PREFIX = `(?:[وف]${DECORATIONS})?(?:(?:[لب]|ك(?!لمة)|ي${DECORATIONS}ا)${DECORATIONS})?`;

const LETTER_VARIANTS = ["اأإآٱ", "ةه", "يىئی", "وؤ", "كک"];
// A final vowel is spelled in more ways: نورة, نوره and نورا.
const FINAL_LETTER_VARIANTS = ["ةها", ...LETTER_VARIANTS];

// Titles, kinship terms, roles and endearments, which identify nobody.
const GENERIC_WORDS = (
  "أبو بو أم بن بنت ابن آل أستاذ أستاذة دكتور دكتورة مهندس مهندسة شيخ أمي أبوي ماما بابا يمه يبه " +
  "الوالد الوالدة أخوي أختي عمي عمتي خالي خالتي زوجي زوجتي خطيبي خطيبتي صديقي صديقتي " +
  "زميلي زميلتي مديري مديرتي المدير المديرة الشغل العمل الدوام الجامعة حبيبي حبيبتي الغالي الغالية " +
  "الله al bin dr mr mrs ms"
).split(" ");

// Not generic as the first word, since في is also a given name.
const PREPOSITIONS = ["في", "من", "مع"];

// Common words that are also a variant spelling of the names علي and منى.
const LOOKALIKE_WORDS = ["على", "عليّ", "مني", "منّي"];

const createLettersPattern = (word) =>
  Array.from(word)
    .map((letter, index, letters) => {
      const variants = index === letters.length - 1 ? FINAL_LETTER_VARIANTS : LETTER_VARIANTS;
      return `[${variants.find((group) => group.includes(letter)) ?? letter}]`;
    })
    // Each letter can repeat, as in نوووورة, so a doubled letter needs no pattern of its own.
    .filter((letterClass, index, letterClasses) => letterClass !== letterClasses[index - 1])
    .map((letterClass) => `(?:${letterClass}${DECORATIONS})+`)
    .join("");

const GENERIC_WORD = new RegExp(`^(?:${GENERIC_WORDS.map(createLettersPattern).join("|")})$`, "iu");

const createPartPattern = (part) => {
  if (/^عبد.{3}/.test(part))
    return `${createLettersPattern("عبد")}\\s?${createLettersPattern(part.slice(3))}`;
  // The article loses its alef after the preposition ل, and is often dropped: العنود, للعنود, عنود.
  if (/^ال.{3}/.test(part)) return `(?:ا?ل${DECORATIONS})?${createLettersPattern(part.slice(2))}`;
  // A final hamza is often dropped: أسماء, أسما.
  return `${createLettersPattern(part.replace(/ء$/, ""))}(?:ء${DECORATIONS})?`;
};

const listNameParts = (name) => {
  const words = name
    .normalize("NFKC")
    .replace(/[\p{M}\p{Cf}\u0640]/gu, "")
    .replace(/عبد\s+/g, "عبد")
    .replace(/(^|\s)([أا]بو)(?=\p{L}{3})/gu, "$1$2 ")
    .match(/\p{L}{2,}/gu);
  return (words ?? []).filter(
    (word, index) => !GENERIC_WORD.test(word) && (index === 0 || !PREPOSITIONS.includes(word)),
  );
};

/**
 * Returns a global RegExp for any run of the parts of `name`, in their common spellings. Group 1
 * is the attached prefix. Returns null when no part of the name identifies a person.
 */
export const createNamePattern = (name) => {
  const parts = listNameParts(name);
  if (parts.length === 0) return null;
  const wordEnd = `(?!${WORD_CHARACTER})`;
  const lookalikes = LOOKALIKE_WORDS.filter((word) => !parts.includes(word)).join("|");
  const anyPart = `(?!(?:${lookalikes})${wordEnd})(?:[أا]بو)?(?:${parts.map(createPartPattern).join("|")})${wordEnd}`;
  return new RegExp(`(?<!${WORD_CHARACTER})(${PREFIX})${anyPart}(?: ${anyPart})*`, "giu");
};
