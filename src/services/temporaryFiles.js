import { Directory, File, Paths } from "expo-file-system";
import { clearSharedPayloads } from "expo-sharing";

// Only these subdirectories of the cache hold user content. The rest of it is in use while the app
// runs: loaded fonts, the HTTP cache's database, and the web view's files.
export const SHARED_DIRECTORY_NAME = "shared";
const MODULE_DIRECTORY_NAMES = ["DocumentPicker", "ImageManipulator", "ImagePicker", "Print"];

const deleteCacheDirectory = async (directoryName) => {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
};

/** Ignores a `content:` URI, which on Android is the user's original and not a copy. */
export const deleteTemporaryFile = (uri) => {
  if (!uri.startsWith("file:")) return;
  const file = new File(uri);
  if (file.exists) file.delete();
};

/** Deletes the copies that remain when the app exits during a pick or an export. */
export const deleteOrphanedFiles = async () => {
  await Promise.allSettled(MODULE_DIRECTORY_NAMES.map(deleteCacheDirectory));
};

/** Deletes every shared, picked, captured and exported file. */
export const deleteTemporaryFiles = async () => {
  await Promise.allSettled([deleteOrphanedFiles(), deleteCacheDirectory(SHARED_DIRECTORY_NAME)]);
  clearSharedPayloads();
};
