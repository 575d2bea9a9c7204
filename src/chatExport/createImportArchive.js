import JSZip from "jszip";

import { ChatExportError } from "./ChatExportError.js";
import { createCheckpoint, processInBatches } from "./checkpoint.js";
import { concatenateBytes } from "./concatenateBytes.js";
import { MAX_SELECTION_BYTES } from "./limits.js";
import { readZipStream } from "./readZipStream.js";

async function encodeMessageLines(messages, checkpoint) {
  const encoder = new TextEncoder();
  const chunks = [];
  let byteCount = 0;
  await processInBatches(messages, checkpoint, ({ author, sentAt, text }, index) => {
    if (author !== "me" && author !== "them") {
      throw new TypeError(`create import archive: messages[${index}].author is not "me" or "them"`);
    }
    const line = encoder.encode(`${JSON.stringify({ author, sentAt, text })}\n`);
    chunks.push(line);
    byteCount += line.length;
    if (byteCount > MAX_SELECTION_BYTES) {
      const message = `create import archive: messages.jsonl exceeds limit ${MAX_SELECTION_BYTES}`;
      throw new ChatExportError("selection_too_large", message);
    }
  });
  return concatenateBytes(chunks);
}

/**
 * Builds the zip that the app uploads. Rejects with the code `selection_too_large` when the
 * server would refuse its size.
 * @param {object} chat
 * @param {"whatsapp" | "telegram"} chat.source
 * @param {string} chat.meName
 * @param {import("./selectMessages.js").SelectedMessage[]} chat.messages
 * @returns {Promise<Uint8Array>}
 */
export async function createImportArchive({ source, meName, messages }) {
  const checkpoint = createCheckpoint();
  const zip = new JSZip();
  zip.file("metadata.json", JSON.stringify({ source, meName }));
  zip.file("messages.jsonl", await encodeMessageLines(messages, checkpoint));
  // streamFiles emits output during compression, which lets readZipStream yield between blocks.
  const stream = zip.generateInternalStream({
    type: "uint8array",
    compression: "DEFLATE",
    streamFiles: true,
  });
  const { chunks } = await readZipStream(stream, checkpoint);
  return concatenateBytes(chunks);
}
