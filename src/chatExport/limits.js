const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 100 * MEGABYTE;
export const MAX_CHAT_BYTES = 64 * MEGABYTE;
/** The server's limit for `messages.jsonl`, before compression. */
export const MAX_SELECTION_BYTES = 16 * MEGABYTE;
