import { formatGregorianDate } from "../calendar.js";
import { convertHijriDate, isHijriYear } from "./ummAlQura.js";

/** @typedef {"dayFirst" | "monthFirst" | "yearFirst"} DateOrder */

function applyDateOrder([first, second, third], order) {
  if (order === "yearFirst") return { year: first, month: second, day: third };
  const year = third < 100 ? 2000 + third : third;
  return order === "monthFirst"
    ? { year, month: first, day: second }
    : { year, month: second, day: first };
}

function countBackwardSteps(groups, order) {
  let stepCount = 0;
  let previousKey = 0;
  for (const { dateNumbers } of groups) {
    const { year, month, day } = applyDateOrder(dateNumbers, order);
    const sortKey = year * 10_000 + month * 100 + day;
    if (sortKey < previousKey) stepCount += 1;
    previousKey = sortKey;
  }
  return stepCount;
}

function detectOrderByVotes(groups) {
  let dayFirstVotes = 0;
  let monthFirstVotes = 0;
  for (const { dateNumbers, recordCount } of groups) {
    if (dateNumbers[0] > 12) dayFirstVotes += recordCount;
    if (dateNumbers[1] > 12) monthFirstVotes += recordCount;
  }
  if (dayFirstVotes === monthFirstVotes) return null;
  return dayFirstVotes > monthFirstVotes ? "dayFirst" : "monthFirst";
}

function detectOrderByChronology(groups) {
  const dayFirstSteps = countBackwardSteps(groups, "dayFirst");
  const monthFirstSteps = countBackwardSteps(groups, "monthFirst");
  if (dayFirstSteps === monthFirstSteps) return null;
  return dayFirstSteps < monthFirstSteps ? "dayFirst" : "monthFirst";
}

/**
 * Decides one date order for a whole file.
 * @param {import("./TranscriptReader.js").DateGroup[]} groups In file order.
 * @param {{isYearFirst: boolean, requestedOrder?: DateOrder}} hints
 * @returns {{order: DateOrder, isAmbiguous: boolean}}
 */
export function resolveDateOrder(groups, { isYearFirst, requestedOrder }) {
  if (isYearFirst) return { order: "yearFirst", isAmbiguous: false };
  const order = detectOrderByVotes(groups) ?? requestedOrder ?? detectOrderByChronology(groups);
  if (order) return { order, isAmbiguous: false };
  const isAmbiguous = groups.some(({ dateNumbers }) => dateNumbers[0] !== dateNumbers[1]);
  return { order: "dayFirst", isAmbiguous };
}

/** Returns the Gregorian `YYYY-MM-DD` of a header, or null when its date does not exist. */
export function formatHeaderDate(dateNumbers, order) {
  const date = applyDateOrder(dateNumbers, order);
  return isHijriYear(date.year) ? convertHijriDate(date) : formatGregorianDate(date);
}

// Lookup tables, which save several string allocations per message.
const padNumber = (value) => String(value).padStart(2, "0");
const MINUTE_TEXTS = Array.from(
  { length: 24 * 60 },
  (_, minuteOfDay) => `T${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`,
);
const SECOND_TEXTS = Array.from({ length: 60 }, (_, second) => `:${padNumber(second)}`);

/** Returns `THH:MM:SS`. */
export function formatTimeSuffix(secondOfDay) {
  return MINUTE_TEXTS[Math.floor(secondOfDay / 60)] + SECOND_TEXTS[secondOfDay % 60];
}
