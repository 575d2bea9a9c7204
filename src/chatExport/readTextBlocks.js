import { ChatExportError } from "./ChatExportError.js";
import { scaleCheckpoint } from "./checkpoint.js";
import { MAX_CHAT_BYTES, MAX_FILE_BYTES } from "./limits.js";
import { readZipTranscript } from "./readZipTranscript.js";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MIN_BLOCK_BYTES = 128 * 1024;
const LINE_FEED = 0x0a;

async function decodeBlocks(bytes, checkpoint) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const blocks = [];
  let start = 0;
  while (start < bytes.length) {
    await checkpoint(start / bytes.length);
    const lineFeedIndex = bytes.indexOf(LINE_FEED, start + MIN_BLOCK_BYTES);
    const end = lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1;
    try {
      blocks.push(decoder.decode(bytes.subarray(start, end), { stream: true }));
    } catch {
      throw new ChatExportError("unsupported_format", "read chat text: bytes are not valid UTF-8");
    }
    start = end;
  }
  return blocks;
}

/**
 * Returns the text of a bare or zipped export as blocks of whole lines. Joining them into one
 * string would double the memory that a long chat needs.
 * @returns {Promise<string[]>}
 */
export async function readTextBlocks(bytes, checkpoint) {
  if (bytes.length > MAX_FILE_BYTES) {
    const message = `read chat text: file size ${bytes.length} exceeds limit ${MAX_FILE_BYTES}`;
    throw new ChatExportError("file_too_large", message);
  }
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    const transcript = await readZipTranscript(bytes, scaleCheckpoint(checkpoint, 0, 0.5));
    return decodeBlocks(transcript, scaleCheckpoint(checkpoint, 0.5, 1));
  }
  if (bytes.length > MAX_CHAT_BYTES) {
    const message = `read chat text: text size ${bytes.length} exceeds limit ${MAX_CHAT_BYTES}`;
    throw new ChatExportError("chat_too_large", message);
  }
  return decodeBlocks(bytes, checkpoint);
}
