import { File, Paths } from "expo-file-system";
import { clearSharedPayloads } from "expo-sharing";

// Android keeps the fonts that the running app has loaded in the cache directory.
const ASSET_FILE_PREFIX = "ExponentAsset-";

export const deleteTemporaryFile = (uri) => {
  const file = new File(uri);
  if (file.exists) file.delete();
};

/** Deletes every shared, picked, captured and exported file. */
export const deleteTemporaryFiles = async () => {
  clearSharedPayloads();
  for (const entry of Paths.cache.list()) {
    if (!entry.name.startsWith(ASSET_FILE_PREFIX)) entry.delete();
  }
};
