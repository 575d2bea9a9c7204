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
 * @property {() => Promise<ChatFile | null>} takeSharedFile Resolves to null when the share holds no file.
 */

const CHAT_FILE_NAME = /\.(txt|zip|json)$/i;

const createChatFile = (uri, deleteCopy) => ({
  byteCount: new File(uri).size,
  readBytes: () => new File(uri).bytes(),
  deleteCopy,
});

const findSharedUri = async () => {
  const payloads = await getResolvedSharedPayloadsAsync();
  const uris = payloads
    .map(({ contentUri }) => contentUri)
    .filter((uri) => uri?.startsWith("file:"));
  // WhatsApp on Android can share the transcript together with its attachments.
  return uris.find((uri) => CHAT_FILE_NAME.test(uri)) ?? uris[0];
};

/** @type {ChatFiles} */
export const chatFiles = {
  pickFile: async () => {
    const uri = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0].uri;
    return uri ? createChatFile(uri, () => deleteTemporaryFile(uri)) : null;
  },
  // clearSharedPayloads deletes the shared copies, so it must wait until the file has been read.
  takeSharedFile: async () => {
    const uri = await findSharedUri();
    if (uri) return createChatFile(uri, clearSharedPayloads);
    clearSharedPayloads();
    return null;
  },
};
