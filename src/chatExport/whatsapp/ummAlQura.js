import { DAY_MS, formatDay } from "../calendar.js";

const FIRST_YEAR = 1430;
const FIRST_YEAR_START = Date.UTC(2008, 11, 29);

// One bit mask per year from 1430 to 1500, from ICU's islamic-umalqura calendar, which Hermes
// lacks. A month has 30 days when bit `month - 1` is set, and 29 otherwise.
const LONG_MONTH_MASKS = [
  0xaa6, 0x956, 0x2ae, 0x56d, 0x36a, 0xb55, 0xaaa, 0x94d, 0x49d, 0x95d, 0x2ba, 0x5b5, 0x5aa, 0xd55,
  0xa9a, 0x92e, 0x26e, 0x55d, 0xada, 0x6d4, 0x6a5, 0xb27, 0xa4d, 0x4ad, 0x56d, 0xb5a, 0x754, 0xf49,
  0xe92, 0xd26, 0xa56, 0x356, 0x6b5, 0xbaa, 0xb92, 0xb25, 0x68b, 0xa9b, 0x55a, 0xada, 0x5b4, 0xda9,
  0xb52, 0xa9a, 0x536, 0x276, 0x575, 0xaf2, 0x6d4, 0x6a9, 0x555, 0x2ad, 0x4bd, 0x9ba, 0x574, 0xb69,
  0xb52, 0xa95, 0x52d, 0xa5d, 0x4da, 0xad9, 0x6b2, 0xe95, 0xe2a, 0xc96, 0x92e, 0xaad, 0x56a, 0xd65,
  0xd4a,
];

function buildMonthTable() {
  const months = [];
  let start = FIRST_YEAR_START;
  for (const mask of LONG_MONTH_MASKS) {
    for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) {
      const dayCount = mask & (1 << monthIndex) ? 30 : 29;
      months.push({ start, dayCount });
      start += dayCount * DAY_MS;
    }
  }
  return months;
}

const MONTHS = buildMonthTable();

export function isHijriYear(year) {
  return year >= FIRST_YEAR && year < FIRST_YEAR + LONG_MONTH_MASKS.length;
}

/** Returns the Gregorian `YYYY-MM-DD`, or null when the date does not exist in that Hijri year. */
export function convertHijriDate({ year, month, day }) {
  if (month < 1 || month > 12) return null;
  const { start, dayCount } = MONTHS[(year - FIRST_YEAR) * 12 + month - 1];
  return day >= 1 && day <= dayCount ? formatDay(start + (day - 1) * DAY_MS) : null;
}
