import { ChatExportError } from "../../chatExport/ChatExportError";
import { MAX_FILE_BYTES } from "../../chatExport/limits";
import { parseChatExport } from "../../chatExport/parseChatExport";

/**
 * Parses file and deletes its copy. Resolves to one chat, or to both readings of the file when its
 * day and month are ambiguous.
 *
 * @param {import("../../services/chatFiles").ChatFile} file
 */
export const readChatFile = async (file, parserOptions) => {
  try {
    if (file.byteCount > MAX_FILE_BYTES) {
      throw new ChatExportError(
        "file_too_large",
        `read chat file: byteCount ${file.byteCount} exceeds limit ${MAX_FILE_BYTES}`,
      );
    }
    const bytes = await file.readBytes();
    const chat = await parseChatExport(bytes, parserOptions);
    if (chat.participants.length < 2)
      throw new ChatExportError("single_participant", "read chat file: participants has 1 entry");
    if (!chat.dateOrderAmbiguous) return [chat];
    return [chat, await parseChatExport(bytes, { ...parserOptions, dateOrder: "monthFirst" })];
  } finally {
    file.deleteCopy();
  }
};
