import { createZip, createZipEntry, getTexts } from "../../tests/fixtures/chatExportHelpers.js";
import { MAX_CHAT_BYTES } from "./limits.js";
import { parseChatExport } from "./parseChatExport.js";

const HEADER = "14/03/2026, 21:05 - Sara: ";

const createChatEntry = (name, text) => createZipEntry(name, HEADER + text);
const createLargeEntry = (name, byteCount, line = `${HEADER}hello\n`) =>
  createZipEntry(name, Buffer.alloc(byteCount, line));
const parseEntries = (...entries) => parseChatExport(createZip(entries));

describe("transcript selection", () => {
  test.each([
    ["_chat.txt", "WhatsApp Chat with Noura.txt"],
    ["a/b/_chat.txt", "00000013-_chat.txt"],
    ["WhatsApp Chat with Sara.txt", "notes.txt"],
    ["دردشة في واتساب مع سارة.txt", "WhatsApp/notes.txt"],
    ["notes.txt", "__MACOSX/_chat.txt"],
    ["notes.txt", "._WhatsApp Chat.txt"],
    ["notes.txt", "WhatsApp Chat.csv"],
  ])("prefers %s to a larger %s", async (expectedName, otherName) => {
    const actual = await parseEntries(
      createChatEntry(otherName, "a longer attached export"),
      createChatEntry(expectedName, "hello"),
    );

    expect(getTexts(actual)).toEqual(["hello"]);
  });

  test("prefers the largest of candidates with equal priority", async () => {
    const actual = await parseEntries(
      createChatEntry("a.txt", "short"),
      createChatEntry("b.txt", "the longest"),
      createChatEntry("c.txt", "longer"),
    );

    expect(getTexts(actual)).toEqual(["the longest"]);
  });

  test.each(["", "shopping list"])("skips a _chat.txt that contains %j", async (content) => {
    const actual = await parseEntries(
      createZipEntry("_chat.txt", content),
      createChatEntry("a.txt", "hello"),
    );

    expect(getTexts(actual)).toEqual(["hello"]);
  });
});

describe("inflation", () => {
  const oversizedEntry = createLargeEntry("_chat.txt", MAX_CHAT_BYTES + 1);
  const corruptEntry = { ...createChatEntry("_chat.txt", "hello"), data: Buffer.alloc(40, 0xff) };

  test("rejects a transcript that cannot be inflated", async () => {
    await expect(parseEntries(corruptEntry)).rejects.toMatchObject({ code: "unsupported_format" });
  });

  test("rejects a truncated archive", async () => {
    const bytes = createZip([createChatEntry("_chat.txt", "hello")]).subarray(0, 60);

    await expect(parseChatExport(bytes)).rejects.toMatchObject({ code: "unsupported_format" });
  });

  test("never inflates media, so corrupt or oversized media has no effect", async () => {
    const actual = await parseEntries(
      { ...corruptEntry, name: "IMG-20260314-WA0001.jpg" },
      { ...oversizedEntry, name: "VID-20260314-WA0002.mp4" },
      createChatEntry("a.txt", "hello"),
    );

    expect(getTexts(actual)).toEqual(["hello"]);
  });

  test("reads only the start of a text document, so an oversized one has no effect", async () => {
    const document = createLargeEntry("log.txt", MAX_CHAT_BYTES + 1, "not a header\n");

    const actual = await parseEntries(document, createChatEntry("a.txt", "hello"));

    expect(getTexts(actual)).toEqual(["hello"]);
  });

  test.each([
    ["its true size", oversizedEntry.declaredSize],
    ["a false size", 100],
  ])("rejects an oversized transcript that declares %s", async (_title, declaredSize) => {
    const parsing = parseEntries({ ...oversizedEntry, declaredSize });

    await expect(parsing).rejects.toMatchObject({ code: "chat_too_large" });
  });

  test("rejects many candidates that are each within the limit", async () => {
    const entry = createLargeEntry("", MAX_CHAT_BYTES / 8);
    const entries = Array.from({ length: 100 }, (_, index) => ({ ...entry, name: `${index}.txt` }));

    await expect(parseEntries(...entries)).rejects.toMatchObject({ code: "chat_too_large" });
  });
});
