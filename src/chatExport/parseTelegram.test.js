import { getTexts, parseLines } from "../../tests/fixtures/chatExportHelpers.js";

const MESSAGE = {
  type: "message",
  date: "2026-03-14T21:05:09",
  from: "Sara",
  from_id: "user1",
  text: "hello",
};

function parseEntries(...overrides) {
  const messages = overrides.map((override) => ({ ...MESSAGE, ...override }));
  return parseLines([JSON.stringify({ type: "personal_chat", messages })]);
}

test.each([
  ["keeps an id's first name after a rename", [{}, { from: "Sara A." }], ["Sara"]],
  ["ignores the name on a dropped entry", [{ from: "Old", text: "" }, {}], ["Sara"]],
  ["trims names", [{ from: "\u200F Sara " }], ["Sara"]],
  ["names a blank sender as a deleted account", [{ from: " " }], ["حساب محذوف"]],
  [
    "numbers ids that share a name",
    [{ from_id: 1 }, { from_id: 2 }, { from_id: "channel3" }],
    ["Sara", "Sara (2)", "Sara (3)"],
  ],
  [
    "skips a suffix that is another sender's name",
    [{}, { from_id: "user2", from: "Sara (2)" }, { from_id: "user3" }],
    ["Sara", "Sara (2)", "Sara (3)"],
  ],
])("%s", async (_title, entries, expected) => {
  expect((await parseEntries(...entries)).participants).toEqual(expected);
});

test("keeps text that would be a WhatsApp placeholder", async () => {
  expect(getTexts(await parseEntries({ text: "<Media omitted>" }))).toEqual(["<Media omitted>"]);
});

test.each([
  { type: "service" },
  { type: "unsupported", date: undefined },
  { text: undefined },
  { text: [" "] },
])("rejects a chat whose only entry has %p as empty", async (entry) => {
  await expect(parseEntries(entry)).rejects.toMatchObject({ code: "empty_chat" });
});

test.each(["2026-02-30T10:00:00", "2026-03-14T24:00:00", "14.03.2026 21:05", undefined])(
  "rejects the date %s",
  async (date) => {
    await expect(parseEntries({}, { date })).rejects.toMatchObject({ code: "unsupported_format" });
  },
);
