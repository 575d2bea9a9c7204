/**
 * @typedef {"unsupported_format" | "empty_chat" | "telegram_account_export"
 *   | "telegram_html_export" | "file_too_large" | "chat_too_large" | "selection_too_large"
 *   | "single_participant" | "cancelled"} ChatExportErrorCode
 */

/** An expected import failure. `message` is for developers and never contains chat content. */
export class ChatExportError extends Error {
  /**
   * @param {ChatExportErrorCode} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = "ChatExportError";
    this.code = code;
  }
}
