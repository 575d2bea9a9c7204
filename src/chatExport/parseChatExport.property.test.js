import * as fc from "fast-check";

import { HEADER_FORMS, renderTranscript } from "../../benchmarks/parserSamples.js";
import { createZip, createZipEntry, parseLines } from "../../tests/fixtures/chatExportHelpers.js";
import { parseChatExport } from "./parseChatExport.js";

const SEED = 20260314;

// No sequence of these fragments forms a header or a string that WhatsApp generates.
const visibleFragment = fc.constantFrom(
  "هلا",
  "شكرًا",
  "ok",
  "😂",
  "١٢",
  "42",
  '"',
  "<b>",
  "[",
  "-",
);
const innerFragment = fc.oneof(
  visibleFragment,
  fc.constantFrom(" ", "\n", ": ", "\u200F", "\u200D", "\u00A0", "\u2028"),
);
const messageText = fc
  .tuple(visibleFragment, fc.array(innerFragment), visibleFragment)
  .map((fragments) => fragments.flat().join(""));

function createMessageArbitrary(form) {
  const date = fc.date({
    min: new Date("2009-01-01"),
    max: new Date("2076-12-31"),
    noInvalidDate: true,
  });
  const formatSentAt = (value) =>
    form.isIos ? value.toISOString().slice(0, 19) : `${value.toISOString().slice(0, 16)}:00`;
  return fc.record({
    author: fc.constantFrom("Sara", "أم خالد 🌷", "م. هشام - المشاريع", "+966 50 000 0142"),
    sentAt: date.map(formatSentAt),
    text: messageText,
  });
}

test.each(Object.entries(HEADER_FORMS))("parses back any chat rendered as %s", (_name, form) => {
  const dateOrder = form.isMonthFirst ? "monthFirst" : "dayFirst";
  const chat = fc.array(createMessageArbitrary(form), { minLength: 1 });

  const property = fc.asyncProperty(chat, async (expected) => {
    const actual = await parseLines([renderTranscript(expected, form)], { dateOrder });
    expect(actual.messages).toEqual(expected);
  });

  return fc.assert(property, { seed: SEED });
});

test("never returns a sentAt that does not exist", () => {
  const record = fc
    .tuple(fc.nat(32), fc.nat(32), fc.constantFrom(24, 2026, 1447, 1404), fc.nat(25), fc.nat(61))
    .map(
      ([first, second, year, hour, minute]) =>
        `${first}/${second}/${year}, ${hour}:${minute} - A: x`,
    );

  const property = fc.asyncProperty(fc.array(record), async (records) => {
    const { messages } = await parseLines(["1/1/2026, 9:00 - A: x", ...records]);
    for (const { sentAt } of messages)
      expect(new Date(`${sentAt}Z`).toJSON()).toBe(`${sentAt}.000Z`);
  });

  return fc.assert(property, { seed: SEED, numRuns: 500 });
});

test("settles with a chat or an error code for a zip with any one byte changed", () => {
  const zip = createZip([
    createZipEntry("_chat.txt", "14/03/2026, 21:05 - Sara: hello\n".repeat(9)),
  ]);

  const property = fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (index, byte) => {
    const actual = await parseChatExport(zip.with(index, byte)).then(
      (chat) => chat.source,
      (error) => error.code,
    );
    expect(["whatsapp", "unsupported_format", "empty_chat"]).toContain(actual);
  });

  return fc.assert(property, { seed: SEED, numRuns: 500 });
});
