import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { createSampleExport, HEADER_FORMS } from "../../benchmarks/parserSamples.js";
import {
  createZip,
  createZipEntry,
  encodeText,
  getTexts,
  parseLines,
} from "../../tests/fixtures/chatExportHelpers.js";
import { MAX_CHAT_BYTES, MAX_FILE_BYTES } from "./limits.js";
import { parseChatExport } from "./parseChatExport.js";

const CASES_DIRECTORY = join(__dirname, "../../tests/fixtures/chat-exports");
const RECORD = "14/03/2026, 21:05 - Sara: hello";

describe("fixtures", () => {
  test.each(readdirSync(CASES_DIRECTORY))("%s", async (caseName) => {
    const directory = join(CASES_DIRECTORY, caseName);
    const inputName = readdirSync(directory).find((name) => name !== "expected.json");
    const bytes = new Uint8Array(readFileSync(join(directory, inputName)));
    const expected = JSON.parse(readFileSync(join(directory, "expected.json"), "utf8"));

    const actual = await parseChatExport(bytes).catch((error) => ({ errorCode: error.code }));

    expect(actual).toStrictEqual(expected);
  });
});

describe("format detection", () => {
  test.each([
    ["an empty file", ""],
    ["only blank lines", " \n\u200F\r\n"],
    ["a title above the first header", `My chat\n${RECORD}`],
    ["a JSON array", "[1, 2]"],
    ["unrelated JSON", '{"messages": []}'],
    ["truncated JSON", '{"type": "personal_chat", "messages": ['],
    ["unrelated HTML", "<html><body></body></html>"],
  ])("rejects %s", async (_title, text) => {
    await expect(parseLines([text])).rejects.toMatchObject({ code: "unsupported_format" });
  });

  test.each([
    ["UTF-16", new Uint8Array(Buffer.from(`\uFEFF${RECORD}`, "utf16le"))],
    ["Windows-1256", Uint8Array.of(...encodeText(RECORD), 0xe5, 0xe1, 0xc7, 0x0a)],
  ])("rejects text saved as %s", async (_title, bytes) => {
    await expect(parseChatExport(bytes)).rejects.toMatchObject({ code: "unsupported_format" });
  });

  test("skips blank lines before the first header", async () => {
    expect(getTexts(await parseLines(["", " \u200F\r", RECORD]))).toEqual(["hello"]);
  });

  test("keeps a message that spans several decoded blocks", async () => {
    const expected = Array(30_000).fill("سطر 😂").join("\n");

    const actual = await parseLines([`14/03/2026, 21:05 - Sara: ${expected}`, RECORD]);

    expect(getTexts(actual)).toEqual([expected, "hello"]);
  });
});

describe("size limits", () => {
  test.each([
    [MAX_FILE_BYTES + 1, "file_too_large"],
    [MAX_FILE_BYTES, "chat_too_large"],
    [MAX_CHAT_BYTES + 1, "chat_too_large"],
    [MAX_CHAT_BYTES, "unsupported_format"],
  ])("rejects %d bytes of binary data with %s", async (byteCount, code) => {
    const bytes = new Uint8Array(byteCount).fill(0xff, 0, 1);

    await expect(parseChatExport(bytes)).rejects.toMatchObject({ code });
  });
});

const transcript = createSampleExport({
  form: HEADER_FORMS.iosArabic,
  language: "arabic",
  messageCount: 3000,
});
const telegramMessage = { type: "message", date: "2026-03-14T21:05:09", from: "Sara", text: "hi" };
const telegramJson = JSON.stringify({
  type: "personal_chat",
  messages: Array(3000).fill(telegramMessage),
});

describe.each([
  ["text", transcript],
  ["zip", createZip([createZipEntry("_chat.txt", transcript)])],
  ["JSON", encodeText(telegramJson)],
])("a long parse of %s", (_title, bytes) => {
  beforeEach(() => {
    // Simulates a slow phone, on which every batch exceeds the yield interval.
    let now = 0;
    jest.spyOn(Date, "now").mockImplementation(() => (now += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  test("reports progress that rises from 0 to 1", async () => {
    const fractions = [];

    await parseChatExport(bytes, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(new Set(fractions).size).toBeGreaterThan(4);
    expect(fractions.at(-1)).toBe(1);
  });

  test("lets a timer run before it resolves", async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await parseChatExport(bytes);

    expect(onTimeout).toHaveBeenCalled();
  });

  test("stops at the batch in which the signal is aborted", async () => {
    const controller = new AbortController();
    const onProgress = jest.fn((fraction) => fraction > 0.5 && controller.abort());

    const parsing = parseChatExport(bytes, { onProgress, signal: controller.signal });

    await expect(parsing).rejects.toMatchObject({ code: "cancelled" });
    expect(onProgress.mock.calls.filter(([fraction]) => fraction > 0.5)).toHaveLength(1);
  });

  test("rejects for an aborted signal that has no throwIfAborted or reason", async () => {
    const parsing = parseChatExport(bytes, { signal: { aborted: true } });

    await expect(parsing).rejects.toMatchObject({ code: "cancelled" });
  });
});
