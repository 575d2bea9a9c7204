import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { clearSharedPayloads, getResolvedSharedPayloadsAsync } from "expo-sharing";

import { deleteTemporaryFile } from "./temporaryFiles";

/**
 * @typedef {object} ChatFile The app's private copy of a file.
 * @property {number} byteCount
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {() => void} deleteCopy
 *
 * @typedef {object} ChatFiles
 * @property {() => Promise<ChatFile | null>} pickFile Resolves to null when the user cancels.
 * @property {() => Promise<ChatFile | null>} takeSharedFile Returns the share sheet's file, once.
 */

const CHAT_FILE_NAME = /\.(txt|zip|json)$/i;

const createChatFile = (uri, copiedUris) => ({
  byteCount: new File(uri).size,
  readBytes: () => new File(uri).bytes(),
  deleteCopy: () => copiedUris.forEach(deleteTemporaryFile),
});

/** @type {ChatFiles} */
export const chatFiles = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets ? createChatFile(assets[0].uri, [assets[0].uri]) : null;
  },
  takeSharedFile: async () => {
    const payloads = await getResolvedSharedPayloadsAsync().finally(clearSharedPayloads);
    const uris = payloads
      .map(({ contentUri }) => contentUri)
      .filter((uri) => uri?.startsWith("file:"));
    // WhatsApp on Android can share the transcript together with its attachments.
    const chatUri = uris.find((uri) => CHAT_FILE_NAME.test(uri)) ?? uris[0];
    return chatUri ? createChatFile(chatUri, uris) : null;
  },
};
