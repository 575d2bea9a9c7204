import { getTexts, parseLines } from "../../../tests/fixtures/chatExportHelpers.js";

const parseRecords = (...records) =>
  parseLines(records.map((record) => `14/03/2026, 21:05 - ${record}`));

test.each([
  ["Sara:\nhello", "Sara", "hello"],
  ["Sara:\r\nhello\r\n\r\nagain\r", "Sara", "hello\n\nagain"],
  ["Shift 9:30: hello", "Shift 9:30", "hello"],
  ['Sara "work": hello', 'Sara "work"', "hello"],
  ["Sara “work”: hello", "Sara “work”", "hello"],
  ["\u200E~\u202FSara: hi @\u2068Noura\u2069 ok", "~\u202FSara", "hi @\u2068Noura\u2069 ok"],
  ["Sara: \u0085\u2003a\u00A0\u200Db\u3000\u061C", "Sara", "a\u00A0\u200Db"],
  ["\u200F: hello", "", "hello"],
])("splits the record %j", async (record, author, text) => {
  expect((await parseRecords(record)).messages).toMatchObject([{ author, text }]);
});

test.each([
  'Sara changed the group name to "Trip: 2026"',
  "Sara created group “Trip: 2026”",
  "Sara changed the description\nRules: none",
  "Sara:",
  "Sara: \u200F ",
])("drops the record %j", async (record) => {
  expect(getTexts(await parseRecords("Noura: hello", record))).toEqual(["hello"]);
});

test("keeps duplicate messages", async () => {
  expect(getTexts(await parseRecords("Sara: hello", "Sara: hello"))).toEqual(["hello", "hello"]);
});

test("orders participants by their first kept message", async () => {
  const actual = await parseRecords("Sara: null", "Hind: null", "Noura: hello", "Sara: hi");

  expect(actual.participants).toEqual(["Noura", "Sara"]);
});
