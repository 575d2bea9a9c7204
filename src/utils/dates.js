import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { ar } from "date-fns/locale/ar";
import { parseISO } from "date-fns/parseISO";

// date-fns always prints the Gregorian calendar with Latin digits, unlike Intl on an Arabic phone.
// parseISO reads a value without a time zone as local time, so a calendar date never shifts.
const formatIsoDate = (isoDate, pattern) => format(parseISO(isoDate), pattern, { locale: ar });

const isInCurrentYear = (isoDate) => parseISO(isoDate).getFullYear() === new Date().getFullYear();

export const formatFullDate = (isoDate) => formatIsoDate(isoDate, "d MMMM yyyy");

/** Omits the current year. */
export const formatDate = (isoDate) =>
  isInCurrentYear(isoDate) ? formatIsoDate(isoDate, "d MMMM") : formatFullDate(isoDate);

export const formatMonth = (isoDate) =>
  formatIsoDate(isoDate, isInCurrentYear(isoDate) ? "MMMM" : "MMMM yyyy");

export const formatTime = (isoDate) => formatIsoDate(isoDate, "h:mm a");

export const formatDateRange = (firstIsoDate, lastIsoDate) => {
  const [first, last] = [formatFullDate(firstIsoDate), formatFullDate(lastIsoDate)];
  return first === last ? first : `${first} – ${last}`;
};

/** Returns the local calendar day of a Date as YYYY-MM-DD. */
export const formatIsoDay = (date) => format(date, "yyyy-MM-dd");

const countDaysSince = (isoDate) =>
  Math.max(differenceInCalendarDays(new Date(), parseISO(isoDate)), 0);

export const isWithinLastWeek = (isoDate) => countDaysSince(isoDate) < 7;

/** Counts days within the last week, and prints the date before that. */
export const formatRelativeDate = (isoDate, t) =>
  isWithinLastWeek(isoDate)
    ? t("common.daysAgo", { count: countDaysSince(isoDate) })
    : formatDate(isoDate);
