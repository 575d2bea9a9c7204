import { getIcuHijriDate } from "../../../benchmarks/parserSamples.js";
import { parseLines } from "../../../tests/fixtures/chatExportHelpers.js";
import { DAY_MS, formatDay, getDay } from "../calendar.js";
import { convertHijriDate } from "./ummAlQura.js";

async function parseDates(dates, options) {
  const chat = await parseLines(
    dates.map((date) => `${date}, 9:00 - Sara: hello`),
    options,
  );
  return { firstDay: getDay(chat.messages[0].sentAt), isAmbiguous: chat.dateOrderAmbiguous };
}

test.each([
  {
    title: "counts one vote per header",
    dates: ["3/4/26", "13/4/26", "4/14/26", "4/14/26"],
    expected: { firstDay: "2026-03-04", isAmbiguous: false },
  },
  {
    title: "prefers votes to chronology",
    dates: ["3/4/26", "4/3/26", "5/2/26", "13/2/26"],
    expected: { firstDay: "2026-04-03", isAmbiguous: false },
  },
  {
    title: "allows a backward step",
    dates: ["6/7/26", "3/4/26", "4/1/26", "4/2/26"],
    expected: { firstDay: "2026-06-07", isAmbiguous: false },
  },
  {
    title: "compares years first",
    dates: ["12/11/25", "1/2/26"],
    expected: { firstDay: "2025-11-12", isAmbiguous: true },
  },
  {
    title: "is certain when day equals month",
    dates: ["3/3/26", "4/4/26"],
    expected: { firstDay: "2026-03-03", isAmbiguous: false },
  },
  {
    title: "is certain when the year is first",
    dates: ["2026/3/4"],
    expected: { firstDay: "2026-03-04", isAmbiguous: false },
  },
])("date order detection $title", async ({ dates, expected }) => {
  expect(await parseDates(dates)).toEqual(expected);
});

test("counts the vote of a dropped record", async () => {
  const actual = await parseLines(["3/4/26, 9:00 - Sara: hello", "3/14/26, 9:00 - Sara left"]);

  expect(actual.messages[0].sentAt).toBe("2026-03-04T09:00:00");
});

test.each([
  ["dayFirst", "2026-04-03"],
  ["monthFirst", "2026-03-04"],
])("settles an ambiguous file with dateOrder %s", async (dateOrder, firstDay) => {
  expect(await parseDates(["3/4/26"], { dateOrder })).toEqual({ firstDay, isAmbiguous: false });
});

test("ignores a dateOrder that the file's dates contradict", async () => {
  const actual = await parseDates(["3/4/26", "13/4/26"], { dateOrder: "monthFirst" });

  expect(actual.firstDay).toBe("2026-04-03");
});

test("converts every Hijri day from 1430 to 1500 as ICU does", () => {
  const timestamps = [];
  for (
    let timestamp = Date.UTC(2008, 11, 29);
    getIcuHijriDate(timestamp).year <= 1500;
    timestamp += DAY_MS
  ) {
    timestamps.push(timestamp);
  }

  const actual = timestamps.map(getIcuHijriDate).map(convertHijriDate);

  expect(actual.length).toBeGreaterThan(71 * 354);
  expect(actual).toEqual(timestamps.map(formatDay));
});
