import JSZip from "jszip";

import { createImportArchive } from "./createImportArchive.js";
import { MAX_SELECTION_BYTES } from "./limits.js";

const MESSAGE = { author: "me", sentAt: "2026-03-14T21:05:09", text: "" };

const createArchive = (messages) =>
  createImportArchive({ source: "whatsapp", meName: "سارة", messages });

async function readEntries(archive) {
  const zip = await new JSZip().loadAsync(archive, { checkCRC32: true });
  const entries = Object.values(zip.files).map(async (entry) => [
    entry.name,
    await entry.async("string"),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns a message whose line in messages.jsonl has `byteCount` bytes but fewer characters. */
function createSizedMessage(byteCount) {
  const usedByteCount = Buffer.byteLength(`${JSON.stringify({ ...MESSAGE, text: "هلا" })}\n`);
  return { ...MESSAGE, text: `هلا${"a".repeat(byteCount - usedByteCount)}` };
}

test("writes exactly metadata.json and messages.jsonl", async () => {
  const archive = await createArchive([
    { ...MESSAGE, text: 'هلا\n"😂"' },
    { ...MESSAGE, author: "them", text: "hi", name: "Noura" },
  ]);

  expect(await readEntries(archive)).toEqual({
    "metadata.json": '{"source":"whatsapp","meName":"سارة"}',
    "messages.jsonl":
      '{"author":"me","sentAt":"2026-03-14T21:05:09","text":"هلا\\n\\"😂\\""}\n' +
      '{"author":"them","sentAt":"2026-03-14T21:05:09","text":"hi"}\n',
  });
});

test("keeps every message of a long selection in order", async () => {
  const expected = Array.from({ length: 20_000 }, (_, index) => ({
    ...MESSAGE,
    text: `رقم ${index}`,
  }));

  const entries = await readEntries(await createArchive(expected));

  expect(
    entries["messages.jsonl"]
      .trimEnd()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toEqual(expected);
});

test("rejects a message whose author is still a name", async () => {
  await expect(createArchive([{ ...MESSAGE, author: "Noura" }])).rejects.toThrow(
    "messages[0].author",
  );
});

test("compresses a selection of exactly the size limit", async () => {
  const archive = await createArchive([createSizedMessage(MAX_SELECTION_BYTES)]);

  expect(archive.length).toBeLessThan(MAX_SELECTION_BYTES / 100);
});

test("rejects a selection one byte over the size limit", async () => {
  const creation = createArchive([createSizedMessage(MAX_SELECTION_BYTES + 1)]);

  await expect(creation).rejects.toMatchObject({ code: "selection_too_large" });
});
