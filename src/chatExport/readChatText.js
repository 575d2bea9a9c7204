import { ChatExportError } from "./ChatExportError.js";
import { scaleCheckpoint } from "./checkpoint.js";
import { MAX_CHAT_BYTES, MAX_FILE_BYTES } from "./limits.js";
import { readZipTranscript } from "./readZipTranscript.js";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const CHUNK_BYTES = 32 * 1024;

function splitIntoChunks(bytes) {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

async function decodeChunks(chunks, checkpoint) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts = [];
  for (const chunk of chunks) {
    await checkpoint(parts.length / chunks.length);
    try {
      parts.push(decoder.decode(chunk, { stream: true }));
    } catch {
      throw new ChatExportError("unsupported_format", "read chat text: bytes are not valid UTF-8");
    }
  }
  return parts.join("");
}

/** Returns the text of a bare or zipped export, within the size limits. */
export async function readChatText(bytes, checkpoint) {
  if (bytes.length > MAX_FILE_BYTES) {
    const message = `read chat text: file size ${bytes.length} exceeds limit ${MAX_FILE_BYTES}`;
    throw new ChatExportError("file_too_large", message);
  }
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    const chunks = await readZipTranscript(bytes, scaleCheckpoint(checkpoint, 0, 0.5));
    return decodeChunks(chunks, scaleCheckpoint(checkpoint, 0.5, 1));
  }
  if (bytes.length > MAX_CHAT_BYTES) {
    const message = `read chat text: text size ${bytes.length} exceeds limit ${MAX_CHAT_BYTES}`;
    throw new ChatExportError("chat_too_large", message);
  }
  return decodeChunks(splitIntoChunks(bytes), checkpoint);
}
