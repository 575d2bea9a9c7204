import { createEncryptedStorage } from "../../src/services/encryptedStorage";
import { createImagePicker } from "../../src/services/imagePicker";
import { createPasskeyBrowser } from "../../src/services/passkeyBrowser";
import { browserChatFiles } from "./browserChatFiles";
import BrowserDatePicker from "./BrowserDatePicker";
import { browserDeviceLock } from "./browserDeviceLock";
import { browserLinks } from "./browserLinks";
import { browserSharingServices } from "./browserSharing";
import { readLaunchParameter } from "./launchParameters";

// The Cache API keeps these values apart from localStorage, which AsyncStorage uses and clears.
const openCache = () => window.caches.open("secureStorage");
const secureStorage = {
  getItem: async (key) => (await (await openCache()).match(key))?.text() ?? null,
  setItem: async (key, value) => (await openCache()).put(key, new Response(value)),
  removeItem: async (key) => (await openCache()).delete(key),
};

/** The preview's replacements for the device functions that a browser lacks. */
export const createBrowserServices = (defaultApiUrl) => ({
  ...browserSharingServices,
  apiUrl: readLaunchParameter("api") ?? defaultApiUrl,
  chatFiles: browserChatFiles,
  DatePicker: BrowserDatePicker,
  // The browser holds picked files in memory only.
  deleteOrphanedFiles: async () => {},
  deleteTemporaryFiles: async () => {},
  deviceLock: browserDeviceLock,
  encryptedStorage: createEncryptedStorage(secureStorage),
  imagePicker: createImagePicker(URL.revokeObjectURL),
  links: browserLinks,
  passkeyBrowser: createPasskeyBrowser(`${window.location.origin}/`),
  secureStorage,
});
