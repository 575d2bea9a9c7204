import { convertToLatinDigits } from "./text";

const LINKED_TOKEN = /\/TEST\/([A-Z2-7]{26})/g;
const BARE_TOKEN = /\b([A-Z2-7]{26})\b/g;
const LINKED_INVITE_CODE = /\/INVITE\/([A-Z0-9]{8})\b/g;
// The server's alphabet tells a code from the other words of a message.
const INVITE_CODE_WORD = /\b([ACDEFHJKMNPQRTWXY34679]{8})\b/g;
const TYPED_INVITE_CODE = /^(.{8})$/g;

const normalizeText = (text) =>
  convertToLatinDigits(text)
    .replace(/\p{Cf}/gu, "")
    .toUpperCase();

const findDistinctMatches = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), (match) => match[1])),
];

const selectFirstNonEmpty = (...lists) => lists.find((list) => list.length > 0) ?? [];

/** Returns the tokens of the compatibility links in text, which may be a whole, line-wrapped message. */
export const extractLinkTokens = (text) => {
  const compactText = normalizeText(text).replace(/\s/g, "");
  return selectFirstNonEmpty(
    findDistinctMatches(compactText, LINKED_TOKEN),
    findDistinctMatches(compactText, BARE_TOKEN),
  );
};

/** Returns the invite codes in text: a link, a message, or a code typed with spaces or dashes. */
export const extractInviteCodes = (text) => {
  const normalizedText = normalizeText(text);
  return selectFirstNonEmpty(
    findDistinctMatches(normalizedText, LINKED_INVITE_CODE),
    findDistinctMatches(normalizedText, INVITE_CODE_WORD),
    findDistinctMatches(normalizedText.replace(/[^A-Z0-9]/g, ""), TYPED_INVITE_CODE),
  );
};
