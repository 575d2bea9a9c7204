import JSZip from "jszip";

import { ChatExportError } from "./ChatExportError.js";
import { concatenateBytes } from "./concatenateBytes.js";
import { MAX_CHAT_BYTES } from "./limits.js";
import { WHATSAPP_STRINGS } from "./localeStrings.js";
import { readZipStream } from "./readZipStream.js";
import { detectHeaderShape } from "./whatsapp/HeaderReader.js";

// Bounds the work on an archive with many highly compressed entries, each under the chat limit.
const MAX_TOTAL_INFLATED_BYTES = 2 * MAX_CHAT_BYTES;

function getBaseName(entry) {
  return entry.name.split(/[/\\]/).pop();
}

function isTextEntry(entry) {
  const isMacMetadata = /(^|\/)__MACOSX\//.test(entry.name) || getBaseName(entry).startsWith("._");
  return /\.txt$/i.test(entry.name) && !isMacMetadata;
}

/** Returns the entries in groups, from the most to the least likely to be the transcript. */
function groupByPriority(entries) {
  const iosTranscripts = [];
  const androidTranscripts = [];
  const documents = [];
  for (const entry of entries) {
    const baseName = getBaseName(entry);
    const hasAppName = WHATSAPP_STRINGS.appName.some((appName) => baseName.includes(appName));
    if (baseName === "_chat.txt") iosTranscripts.push(entry);
    else if (hasAppName) androidTranscripts.push(entry);
    else documents.push(entry);
  }
  return [iosTranscripts, androidTranscripts, documents];
}

function assertInflatedSize(byteCount, limit) {
  if (byteCount <= limit) return;
  const message = `read zip: inflated byteCount ${byteCount} exceeds limit ${limit}`;
  throw new ChatExportError("chat_too_large", message);
}

async function findTranscript(zip, checkpoint) {
  let totalByteCount = 0;

  async function inflateEntry(entry, maxBytes) {
    const content = await readZipStream(entry.internalStream("uint8array"), checkpoint, maxBytes);
    totalByteCount += content.byteCount;
    assertInflatedSize(content.byteCount, MAX_CHAT_BYTES);
    assertInflatedSize(totalByteCount, MAX_TOTAL_INFLATED_BYTES);
    return content;
  }

  async function startsWithHeader(entry) {
    const [firstChunk] = (await inflateEntry(entry, 0)).chunks;
    return detectHeaderShape(new TextDecoder().decode(firstChunk)) !== null;
  }

  for (const entries of groupByPriority(zip.filter((_path, entry) => isTextEntry(entry)))) {
    let largest = null;
    for (const entry of entries) {
      if (!(await startsWithHeader(entry))) continue;
      const content = await inflateEntry(entry, MAX_CHAT_BYTES);
      if (!largest || content.byteCount > largest.byteCount) largest = content;
    }
    if (largest) return concatenateBytes(largest.chunks);
  }
  throw new ChatExportError("unsupported_format", "read zip: no .txt entry starts with a header");
}

/**
 * Returns the bytes of the WhatsApp transcript in a zip. Only `.txt` entries are inflated.
 * @returns {Promise<Uint8Array>}
 */
export async function readZipTranscript(bytes, checkpoint) {
  try {
    return await findTranscript(await new JSZip().loadAsync(bytes), checkpoint);
  } catch (error) {
    if (error instanceof ChatExportError) throw error;
    // JSZip's own messages can contain entry names, which name the contact.
    throw new ChatExportError("unsupported_format", "read zip: archive is corrupt or encrypted");
  }
}
