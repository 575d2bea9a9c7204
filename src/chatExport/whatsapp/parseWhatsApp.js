import { ChatExportError } from "../ChatExportError.js";
import { processInBatches, scaleCheckpoint } from "../checkpoint.js";
import { memoize } from "../memoize.js";
import { trimText } from "../unicode.js";
import { formatHeaderDate, formatSentAt, resolveDateOrder } from "./dates.js";
import { extractMessageText } from "./extractMessageText.js";
import { detectHeaderShape, findHeaders } from "./headers.js";

const AUTHOR_PREFIX = /^([^\n]*?):(?: |(?=\n)|$)/;

/** Returns null when a quote is still open: the colon was inside a system line's group name. */
function parseAuthor(authorText) {
  const straightQuoteCount = authorText.split('"').length - 1;
  const hasOpenCurlyQuote = authorText.lastIndexOf("“") > authorText.lastIndexOf("”");
  return straightQuoteCount % 2 === 1 || hasOpenCurlyQuote ? null : trimText(authorText);
}

/** Returns the text between two headers, with LF line endings. */
function sliceRecord(transcript, header, nextHeader) {
  let end = nextHeader ? nextHeader.start - 1 : transcript.length;
  if (transcript[end - 1] === "\r") end -= 1;
  const record = transcript.slice(header.end, end);
  return record.includes("\r") ? record.replace(/\r\n/g, "\n") : record;
}

/** Parses a WhatsApp transcript in two passes, since the date order depends on every header. */
export async function parseWhatsApp(transcript, checkpoint, requestedOrder) {
  const shape = detectHeaderShape(transcript);
  if (!shape) {
    const message = "parse WhatsApp export: first non-blank line is not a header";
    throw new ChatExportError("unsupported_format", message);
  }

  const candidates = await findHeaders(transcript, shape, scaleCheckpoint(checkpoint, 0, 0.4));
  const { order, isAmbiguous } = resolveDateOrder(
    candidates.map((header) => header.dateNumbers),
    { isYearFirst: shape.isYearFirst, requestedOrder },
  );
  const getDay = memoize((dateNumbers) => formatHeaderDate(dateNumbers, order));

  // WhatsApp never writes an impossible date, so such a line is text of the preceding record.
  const headers = candidates.filter((header) => getDay(header.dateNumbers) !== null);
  if (headers[0] !== candidates[0]) {
    const message = `parse WhatsApp export: first header has no valid ${order} date`;
    throw new ChatExportError("unsupported_format", message);
  }

  const getAuthor = memoize(parseAuthor);
  const messages = [];
  await processInBatches(headers, scaleCheckpoint(checkpoint, 0.4, 1), (header, index) => {
    const record = sliceRecord(transcript, header, headers[index + 1]);
    const prefix = AUTHOR_PREFIX.exec(record);
    const author = prefix && getAuthor(prefix[1]);
    if (author === null) return;
    const text = extractMessageText(record.slice(prefix[0].length), shape.isIos);
    if (text === "") return;
    const sentAt = formatSentAt(getDay(header.dateNumbers), header.secondOfDay);
    messages.push({ author, sentAt, text });
  });
  return { source: "whatsapp", dateOrderAmbiguous: isAmbiguous, messages };
}
