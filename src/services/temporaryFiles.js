import { File, Paths } from "expo-file-system";

// Android keeps the fonts that the running app has loaded in the cache directory.
const ASSET_FILE_PREFIX = "ExponentAsset-";

export const deleteTemporaryFile = (uri) => {
  const file = new File(uri);
  if (file.exists) file.delete();
};

/** Deletes the picked, captured and exported files in the cache directory. */
export const deleteTemporaryFiles = async () => {
  for (const entry of Paths.cache.list()) {
    if (!entry.name.startsWith(ASSET_FILE_PREFIX)) entry.delete();
  }
};
