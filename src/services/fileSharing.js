import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { SHARED_DIRECTORY_NAME } from "./temporaryFiles";

/**
 * @typedef {object} FileContent
 * @property {string} base64
 * @property {string} extension
 * @property {string} mimeType
 *
 * @typedef {object} FileSharing
 * @property {(baseName: string, content: FileContent) => Promise<void>} shareFile Opens the share sheet.
 * @property {() => void} deleteExpiredFiles
 */

// On Android shareAsync can resolve before the receiving app has read the file.
const RETENTION_MS = 60 * 60 * 1000;

// Each file has its own subdirectory, named with its creation time in epoch milliseconds.
const getSharedDirectory = () => new Directory(Paths.cache, SHARED_DIRECTORY_NAME);

/** @type {FileSharing} */
export const fileSharing = {
  shareFile: async (baseName, { base64, extension, mimeType }) => {
    const file = new File(getSharedDirectory(), String(Date.now()), `${baseName}.${extension}`);
    file.create({ intermediates: true });
    file.write(base64, { encoding: "base64" });
    await shareAsync(file.uri, { mimeType });
  },
  deleteExpiredFiles: () => {
    const directory = getSharedDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if (Date.now() - Number(entry.name) >= RETENTION_MS) entry.delete();
    }
  },
};
