import { ChatExportError } from "./ChatExportError.js";
import { createCheckpoint, scaleCheckpoint } from "./checkpoint.js";
import { parseTelegram } from "./parseTelegram.js";
import { readTextBlocks } from "./readTextBlocks.js";
import { findTextStart } from "./unicode.js";
import { detectHeaderShape } from "./whatsapp/HeaderReader.js";
import { parseWhatsApp } from "./whatsapp/parseWhatsApp.js";

/**
 * @typedef {object} ChatMessage
 * @property {string} author
 * @property {string} sentAt Gregorian wall-clock time with no zone, `YYYY-MM-DDTHH:MM:SS`.
 * @property {string} text
 *
 * @typedef {object} ChatExport
 * @property {"whatsapp" | "telegram"} source
 * @property {string[]} participants In the order of their first message.
 * @property {number} messageCount
 * @property {boolean} dateOrderAmbiguous True when day-first is a guess: ask for `dateOrder`.
 * @property {ChatMessage[]} messages In file order.
 */

function parseBlocks(blocks, checkpoint, dateOrder) {
  const firstBlock = blocks.find((block) => findTextStart(block) < block.length) ?? "";
  const shape = detectHeaderShape(firstBlock);
  if (shape) return parseWhatsApp({ blocks, shape }, checkpoint, dateOrder);

  const firstCharacter = firstBlock[findTextStart(firstBlock)];
  if (firstCharacter === "{") return parseTelegram(blocks.join(""), checkpoint);
  if (firstCharacter === "<" && blocks.some((block) => block.includes('class="page_wrap"'))) {
    throw new ChatExportError("telegram_html_export", "parse chat export: input is Telegram HTML");
  }
  const message = "parse chat export: first non-blank line is not a WhatsApp header";
  throw new ChatExportError("unsupported_format", message);
}

/**
 * Parses a WhatsApp export (text or zip) or a Telegram export (JSON). Rejects with a
 * ChatExportError. The formats are described in docs/import-formats.md.
 * @param {Uint8Array} bytes
 * @param {object} [options]
 * @param {"dayFirst" | "monthFirst"} [options.dateOrder] Ignored when numbers over 12 in the
 *   file's dates prove the order.
 * @param {(fraction: number) => void} [options.onProgress] Never decreases, and ends at 1.
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<ChatExport>}
 */
export async function parseChatExport(bytes, { dateOrder, onProgress, signal } = {}) {
  const checkpoint = createCheckpoint({ onProgress, signal });
  const blocks = await readTextBlocks(bytes, scaleCheckpoint(checkpoint, 0, 0.4));
  const chat = await parseBlocks(blocks, scaleCheckpoint(checkpoint, 0.4, 1), dateOrder);
  const { source, dateOrderAmbiguous, messages } = chat;
  if (messages.length === 0) {
    throw new ChatExportError("empty_chat", `parse chat export: ${source} messageCount is 0`);
  }
  const participants = [...new Set(messages.map((message) => message.author))];
  onProgress?.(1);
  return { source, participants, messageCount: messages.length, dateOrderAmbiguous, messages };
}
