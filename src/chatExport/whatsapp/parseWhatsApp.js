import { ChatExportError } from "../ChatExportError.js";
import { formatHeaderDate, resolveDateOrder } from "./dates.js";
import { TranscriptReader } from "./TranscriptReader.js";

async function readDateGroups({ blocks, shape }, checkpoint, isValidDate = () => true) {
  const reader = new TranscriptReader(shape, isValidDate);
  for (const [index, block] of blocks.entries()) {
    await checkpoint(index / blocks.length);
    reader.readBlock(block);
  }
  return reader.finishTranscript();
}

function collectDatedMessages(groups, order) {
  const messages = [];
  for (const group of groups) {
    const day = formatHeaderDate(group.dateNumbers, order);
    for (const message of group.messages) {
      message.sentAt = day + message.sentAt;
      messages.push(message);
    }
  }
  return messages;
}

/**
 * @param {{blocks: string[], shape: import("./headerGrammar.js").HeaderShape}} transcript
 * @param {import("../checkpoint.js").Checkpoint} checkpoint
 * @param {import("./dates.js").DateOrder} [requestedOrder]
 */
export async function parseWhatsApp(transcript, checkpoint, requestedOrder) {
  const groups = await readDateGroups(transcript, checkpoint);
  const { isYearFirst } = transcript.shape;
  const { order, isAmbiguous } = resolveDateOrder(groups, { isYearFirst, requestedOrder });

  const isValidDate = (dateNumbers) => formatHeaderDate(dateNumbers, order) !== null;
  if (!isValidDate(groups[0].dateNumbers)) {
    const message = `parse WhatsApp export: first header has no valid ${order} date`;
    throw new ChatExportError("unsupported_format", message);
  }
  // WhatsApp never writes an impossible date, so a second pass reads such lines as message text.
  const validGroups = groups.every((group) => isValidDate(group.dateNumbers))
    ? groups
    : await readDateGroups(transcript, checkpoint, isValidDate);

  const messages = collectDatedMessages(validGroups, order);
  return { source: "whatsapp", dateOrderAmbiguous: isAmbiguous, messages };
}
