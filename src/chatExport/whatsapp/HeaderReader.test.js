import { getTexts, parseLines } from "../../../tests/fixtures/chatExportHelpers.js";

test.each([
  ["14-03-26, 21:05:09 - ", "2026-03-14T21:05:09"],
  ["[14/03/2026 21:05] ", "2026-03-14T21:05:00"],
  ["[2026.03.14, 9:05:09\u202Fpm] ", "2026-03-14T21:05:09"],
  ["٢٠٢٦/٣/١٤، ٩:٠٥ م - ", "2026-03-14T21:05:00"],
  ["۱۴/۳/۲۰۲۶، ۹:۰۵ ص - ", "2026-03-14T09:05:00"],
  ["14/3/2026,\u00A021:05\u202F-\u00A0", "2026-03-14T21:05:00"],
  ["14/3/2026, 12:05 A. M. - ", "2026-03-14T00:05:00"],
  ["14/3/2026, 12:05 Pm - ", "2026-03-14T12:05:00"],
  ["14/3/2026, 9:05PM - ", "2026-03-14T21:05:00"],
  ["[9/25/1447 AH, 9:05:09\u202FPM] ", "2026-03-14T21:05:09"],
  ["1447/9/25 21:05 - ", "2026-03-14T21:05:00"],
  ["30/2/1446, 21:05 - ", "2024-09-03T21:05:00"],
  ["29/2/2024, 21:05 - ", "2024-02-29T21:05:00"],
])("reads the header %j", async (header, expected) => {
  const actual = await parseLines([`${header}Sara: hello`]);

  expect(actual.messages).toEqual([{ author: "Sara", sentAt: expected, text: "hello" }]);
});

test.each([0x61c, 0x200e, 0x200f, 0x202a, 0x202e, 0x2066, 0x2069])(
  "ignores mark %d at every header position",
  async (code) => {
    const header = ["", ..."[25/09/1447 AH, 11:05:09 p. m.] "].join(String.fromCharCode(code));

    const actual = await parseLines([`${header}Sara: hello`]);

    expect(actual.messages[0].sentAt).toBe("2026-03-14T23:05:09");
  },
);

test.each([
  ["another layout", "[14/03/2026, 21:06] "],
  ["another separator", "14.03.2026, 21:06 - "],
  ["the year first", "2026/03/14, 21:06 - "],
  ["another comma", "14/03/2026، 21:06 - "],
  ["no comma", "14/03/2026 21:06 - "],
  ["seconds", "14/03/2026, 21:06:00 - "],
  ["a day period", "14/03/2026, 9:06 PM - "],
  ["leading whitespace", " 14/03/2026, 21:06 - "],
  ["an impossible hour", "14/03/2026, 24:00 - "],
  ["an impossible minute", "14/03/2026, 21:60 - "],
  ["an impossible day", "29/02/2026, 21:06 - "],
  ["an impossible Hijri day", "30/01/1446, 21:06 - "],
])("keeps a pasted header with %s as text", async (_title, header) => {
  const actual = await parseLines(["14/03/2026, 21:05 - Sara: look", `${header}Noura: hi`]);

  expect(getTexts(actual)).toEqual([`look\n${header}Noura: hi`]);
});

test.each([
  "31/04/2026, 21:05 - ",
  "14/03/2026, 13:05 PM - ",
  "[14/03/2026, 21:05:60] ",
  "1404/12/23, 21:05 - ",
  "[3/18/2565 BE, 21:05:09] ",
  "14/03/2026, 21.05 - ",
])("rejects a file whose first header is %j", async (header) => {
  await expect(parseLines([`${header}Sara: hi`])).rejects.toMatchObject({
    code: "unsupported_format",
  });
});
