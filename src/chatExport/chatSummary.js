import { DAY_MS, formatDay, getDay } from "./calendar.js";

/** @typedef {import("./parseChatExport.js").ChatMessage} ChatMessage */

/**
 * @param {ChatMessage[]} messages
 * @returns {{name: string, messageCount: number}[]} In the order of their first message.
 */
export function countMessagesByParticipant(messages) {
  const countsByName = new Map();
  for (const { author } of messages) countsByName.set(author, (countsByName.get(author) ?? 0) + 1);
  return Array.from(countsByName, ([name, messageCount]) => ({ name, messageCount }));
}

/**
 * @param {ChatMessage[]} messages In any order.
 * @returns {{firstDay: string, lastDay: string} | null} `YYYY-MM-DD`; null without messages.
 */
export function getDateRange(messages) {
  if (messages.length === 0) return null;
  let earliest = messages[0].sentAt;
  let latest = earliest;
  for (const { sentAt } of messages) {
    if (sentAt > latest) latest = sentAt;
    else if (sentAt < earliest) earliest = sentAt;
  }
  return { firstDay: getDay(earliest), lastDay: getDay(latest) };
}

/**
 * Divides the time from the start of the first day to the end of the last into `bucketCount`
 * equal intervals. A boundary can fall inside a day, which then belongs to both buckets.
 * @param {ChatMessage[]} messages In any order.
 * @param {number} bucketCount
 * @returns {{firstDay: string, lastDay: string, messageCount: number}[]} Oldest first; empty
 *   without messages.
 */
export function getActivityBuckets(messages, bucketCount) {
  const range = getDateRange(messages);
  if (!range) return [];
  const rangeStart = Date.parse(range.firstDay);
  const duration = Date.parse(range.lastDay) + DAY_MS - rangeStart;
  const getBoundary = (index) => rangeStart + Math.floor((duration * index) / bucketCount);

  const buckets = Array.from({ length: bucketCount }, (_, index) => ({
    firstDay: formatDay(getBoundary(index)),
    lastDay: formatDay(getBoundary(index + 1) - 1),
    messageCount: 0,
  }));
  // Boundaries in the sentAt format compare as strings, so no message's time has to be parsed.
  const boundaries = Array.from({ length: bucketCount + 1 }, (_, index) =>
    new Date(getBoundary(index)).toISOString().slice(0, 19),
  );

  let bucketIndex = 0;
  for (const { sentAt } of messages) {
    while (sentAt >= boundaries[bucketIndex + 1]) bucketIndex += 1;
    while (sentAt < boundaries[bucketIndex]) bucketIndex -= 1;
    buckets[bucketIndex].messageCount += 1;
  }
  return buckets;
}
