import { formatGregorianDate, getDay } from "./calendar.js";
import { ChatExportError } from "./ChatExportError.js";
import { processInBatches } from "./checkpoint.js";
import { DELETED_ACCOUNT_NAME } from "./localeStrings.js";
import { memoize } from "./memoize.js";
import { trimText } from "./unicode.js";

const SENT_AT = /^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

function parseEntries(json) {
  let root;
  try {
    root = JSON.parse(json);
  } catch {
    throw new ChatExportError("unsupported_format", "parse Telegram export: invalid JSON");
  }
  if (root.chats?.list) {
    const message = "parse Telegram export: root has chats.list instead of messages";
    throw new ChatExportError("telegram_account_export", message);
  }
  if (!Array.isArray(root.messages) || typeof root.type !== "string") {
    const message = "parse Telegram export: root lacks a messages array or a string type";
    throw new ChatExportError("unsupported_format", message);
  }
  return root.messages;
}

function getVisibleText(text) {
  if (typeof text === "string") return text;
  if (!Array.isArray(text)) return "";
  return text.map((part) => (typeof part === "string" ? part : (part?.text ?? ""))).join("");
}

/** Returns a function that gives each `from_id` one name that no other `from_id` has. */
function createAuthorResolver() {
  const namesById = new Map();
  const usedNames = new Set();

  return ({ from, from_id: fromId }) => {
    const id = fromId ?? from;
    if (!namesById.has(id)) {
      const baseName = trimText(String(from ?? "")) || DELETED_ACCOUNT_NAME;
      let name = baseName;
      for (let suffix = 2; usedNames.has(name); suffix += 1) name = `${baseName} (${suffix})`;
      namesById.set(id, name);
      usedNames.add(name);
    }
    return namesById.get(id);
  };
}

function isExistingDay(dayText) {
  const [year, month, day] = dayText.split("-").map(Number);
  return formatGregorianDate({ year, month, day }) !== null;
}

/** Parses the `result.json` that Telegram Desktop writes for one chat. */
export async function parseTelegram(json, checkpoint) {
  const resolveAuthor = createAuthorResolver();
  const isValidDay = memoize(isExistingDay);
  const messages = [];

  await processInBatches(parseEntries(json), checkpoint, (entry, index) => {
    if (entry?.type !== "message") return;
    const text = trimText(getVisibleText(entry.text));
    if (text === "") return;
    const sentAt = String(entry.date);
    if (!SENT_AT.test(sentAt) || !isValidDay(getDay(sentAt))) {
      const message = `parse Telegram export: messages[${index}].date is not a valid date and time`;
      throw new ChatExportError("unsupported_format", message);
    }
    messages.push({ author: resolveAuthor(entry), sentAt, text });
  });
  return { source: "telegram", dateOrderAmbiguous: false, messages };
}
