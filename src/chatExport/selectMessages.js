/** @typedef {{author: "me" | "them", sentAt: string, text: string}} SelectedMessage */

// WhatsApp writes a mentioned contact's saved name between bidi isolates.
const MENTION = /@\u2068[^\u2068\u2069]*\u2069/g;

/**
 * Selects what an import uploads: the last `messageLimit` messages, in file order, that the two
 * chosen participants sent within the day range, without the names in mentions.
 * @param {import("./parseChatExport.js").ChatMessage[]} messages
 * @param {object} selection
 * @param {string} selection.meName
 * @param {string} selection.themName
 * @param {string} selection.firstDay `YYYY-MM-DD`, inclusive.
 * @param {string} selection.lastDay `YYYY-MM-DD`, inclusive.
 * @param {number} selection.messageLimit
 * @returns {{messages: SelectedMessage[], matchCount: number}} `matchCount` is the number of
 *   matching messages before `messageLimit` applies.
 */
export function selectMessages(messages, { meName, themName, firstDay, lastDay, messageLimit }) {
  const earliest = `${firstDay}T00:00:00`;
  const latest = `${lastDay}T23:59:59`;
  const matches = messages.filter(
    ({ author, sentAt }) =>
      (author === meName || author === themName) && sentAt >= earliest && sentAt <= latest,
  );
  const selectedMessages = matches
    .slice(Math.max(0, matches.length - messageLimit))
    .map(({ author, sentAt, text }) => ({
      author: author === meName ? "me" : "them",
      sentAt,
      text: text.replace(MENTION, "@…"),
    }));
  return { messages: selectedMessages, matchCount: matches.length };
}
