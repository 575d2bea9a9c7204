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

function countBackwardSteps(dates, order) {
  let stepCount = 0;
  let previousKey = 0;
  for (const dateNumbers of dates) {
    const { year, month, day } = applyDateOrder(dateNumbers, order);
    const sortKey = year * 10_000 + month * 100 + day;
    if (sortKey < previousKey) stepCount += 1;
    previousKey = sortKey;
  }
  return stepCount;
}

function detectOrderByVotes(dates) {
  const dayFirstVotes = dates.filter((dateNumbers) => dateNumbers[0] > 12).length;
  const monthFirstVotes = dates.filter((dateNumbers) => dateNumbers[1] > 12).length;
  if (dayFirstVotes === monthFirstVotes) return null;
  return dayFirstVotes > monthFirstVotes ? "dayFirst" : "monthFirst";
}

function detectOrderByChronology(dates) {
  const dayFirstSteps = countBackwardSteps(dates, "dayFirst");
  const monthFirstSteps = countBackwardSteps(dates, "monthFirst");
  if (dayFirstSteps === monthFirstSteps) return null;
  return dayFirstSteps < monthFirstSteps ? "dayFirst" : "monthFirst";
}

/**
 * Decides one date order for a whole file.
 * @param {number[][]} dates The three numbers of every header, in file order.
 * @param {{isYearFirst: boolean, requestedOrder?: DateOrder}} hints
 * @returns {{order: DateOrder, isAmbiguous: boolean}}
 */
export function resolveDateOrder(dates, { isYearFirst, requestedOrder }) {
  if (isYearFirst) return { order: "yearFirst", isAmbiguous: false };
  const order = detectOrderByVotes(dates) ?? requestedOrder ?? detectOrderByChronology(dates);
  if (order) return { order, isAmbiguous: false };
  return { order: "dayFirst", isAmbiguous: dates.some(([first, second]) => first !== second) };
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

/** Returns `YYYY-MM-DDTHH:MM:SS`. */
export function formatSentAt(day, secondOfDay) {
  const time = MINUTE_TEXTS[Math.floor(secondOfDay / 60)] + SECOND_TEXTS[secondOfDay % 60];
  return day + time;
}
