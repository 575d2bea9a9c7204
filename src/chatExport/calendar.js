export const DAY_MS = 24 * 60 * 60 * 1000;

// A year outside this range belongs to another calendar, such as the Persian or the Buddhist.
const MIN_GREGORIAN_YEAR = 1900;
const MAX_GREGORIAN_YEAR = 2099;

/** Formats a UTC timestamp as `YYYY-MM-DD`. */
export function formatDay(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the `YYYY-MM-DD` part of a `sentAt` value. */
export function getDay(sentAt) {
  return sentAt.slice(0, 10);
}

/** Returns `YYYY-MM-DD`, or null when the date does not exist. `month` starts at 1. */
export function formatGregorianDate({ year, month, day }) {
  if (year < MIN_GREGORIAN_YEAR || year > MAX_GREGORIAN_YEAR) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? formatDay(date.getTime()) : null;
}
