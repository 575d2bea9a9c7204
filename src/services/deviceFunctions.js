import { chatFiles } from "./chatFiles";
import DatePicker from "./DatePicker";
import { deviceLock } from "./deviceLock";
import { createEncryptedStorage } from "./encryptedStorage";
import { fileSharing } from "./fileSharing";
import { captureImage } from "./imageCapture";
import { createImagePicker } from "./imagePicker";
import { links } from "./links";
import { createPasskeyBrowser } from "./passkeyBrowser";
import { pdfPrinter } from "./pdfPrinter";
import { secureStorage } from "./secureStorage";
import { deleteOrphanedFiles, deleteTemporaryFile, deleteTemporaryFiles } from "./temporaryFiles";

/** The services that need only the phone itself, and no store or push credentials. */
export const deviceFunctions = {
  captureImage,
  chatFiles,
  DatePicker,
  deleteOrphanedFiles,
  deleteTemporaryFiles,
  deviceLock,
  encryptedStorage: createEncryptedStorage(secureStorage),
  fileSharing,
  imagePicker: createImagePicker(deleteTemporaryFile),
  links,
  passkeyBrowser: createPasskeyBrowser("lammah://passkey"),
  pdfPrinter,
  secureStorage,
};
