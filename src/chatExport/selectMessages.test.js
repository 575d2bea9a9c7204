import { getTexts } from "../../tests/fixtures/chatExportHelpers.js";
import { selectMessages } from "./selectMessages.js";

const MESSAGES = [
  { author: "Sara", sentAt: "2026-03-13T23:59:59", text: "before" },
  { author: "Sara", sentAt: "2026-03-14T00:00:00", text: "first" },
  { author: "Hind", sentAt: "2026-03-14T12:00:00", text: "third participant" },
  { author: "Noura", sentAt: "2026-03-15T23:59:59", text: "last" },
  { author: "Noura", sentAt: "2026-03-16T00:00:00", text: "after" },
];
const SELECTION = {
  meName: "Sara",
  themName: "Noura",
  firstDay: "2026-03-14",
  lastDay: "2026-03-15",
  messageLimit: 500,
};

test("selects the two participants within the inclusive range, as me and them", () => {
  expect(selectMessages(MESSAGES, SELECTION).messages).toEqual([
    { author: "me", sentAt: "2026-03-14T00:00:00", text: "first" },
    { author: "them", sentAt: "2026-03-15T23:59:59", text: "last" },
  ]);
});

test.each([
  [0, []],
  [1, ["last"]],
  [2, ["first", "last"]],
])("keeps the latest messages when messageLimit is %d", (messageLimit, expected) => {
  expect(getTexts(selectMessages(MESSAGES, { ...SELECTION, messageLimit }))).toEqual(expected);
});

test("reports matchCount before messageLimit applies", () => {
  expect(selectMessages(MESSAGES, { ...SELECTION, messageLimit: 1 }).matchCount).toBe(2);
});

test("removes the contact name from a mention", () => {
  const message = {
    author: "Sara",
    sentAt: "2026-03-14T21:05:09",
    text: "اسألي @\u2068هدى\u2069 عنها",
  };

  const actual = selectMessages([message], {
    meName: "Sara",
    themName: "Reem",
    firstDay: "2026-03-14",
    lastDay: "2026-03-14",
    messageLimit: 1,
  });

  expect(actual.messages[0].text).toBe("اسألي @… عنها");
});
