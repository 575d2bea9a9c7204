import { chatFiles } from "./chatFiles";
import DatePicker from "./DatePicker";
import { deviceLock } from "./deviceLock";
import { createEncryptedStorage } from "./encryptedStorage";
import { links } from "./links";
import { secureStorage } from "./secureStorage";
import { deleteTemporaryFiles } from "./temporaryFiles";

/** The services that need only the phone itself, and no store or push credentials. */
export const deviceFunctions = {
  chatFiles,
  DatePicker,
  deleteTemporaryFiles,
  deviceLock,
  encryptedStorage: createEncryptedStorage(secureStorage),
  links,
  secureStorage,
};
