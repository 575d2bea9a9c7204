import { getDocumentAsync } from "expo-document-picker";

import { deliverLink } from "./browserLinks";

let sharedFile = null;

/** @type {import("../../src/services/chatFiles").ChatFiles} */
export const browserChatFiles = {
  pickFile: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return null;
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => {},
    };
  },
  takeSharedFile: async () => {
    const file = sharedFile;
    sharedFile = null;
    return file;
  },
};

/** Picks a file and delivers it as the system share sheet does. */
export const shareFileWithApp = async () => {
  sharedFile = await browserChatFiles.pickFile();
  if (sharedFile) deliverLink("lammah://expo-sharing");
};
