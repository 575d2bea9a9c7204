import { Directory, File, Paths } from "expo-file-system";
import { clearSharedPayloads } from "expo-sharing";

import { deleteOrphanedFiles, deleteTemporaryFile, deleteTemporaryFiles } from "./temporaryFiles";

jest.mock("expo-sharing", () => ({ clearSharedPayloads: jest.fn() }));
afterEach(() => jest.restoreAllMocks());

const SHARED_PATH = "shared/1/card.png";
const MODULE_PATHS = [
  "DocumentPicker/chat.txt",
  "ImageManipulator/resized.jpg",
  "ImagePicker/screenshot.png",
  "Print/report.pdf",
];

const createCacheFile = (path) => {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
};

describe("deleteTemporaryFiles", () => {
  test.each([...MODULE_PATHS, SHARED_PATH])("deletes %s", async (path) => {
    const file = createCacheFile(path);

    await deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });

  test.each(["ExponentAsset-1.ttf", "http-cache/journal", "app.lammah/Cache.db"])(
    "keeps %s, which is in use",
    async (path) => {
      const file = createCacheFile(path);

      await deleteTemporaryFiles();

      expect(file.exists).toBe(true);
    },
  );

  test("continues after a directory that cannot be deleted", async () => {
    createCacheFile(MODULE_PATHS[0]);
    const sharedFile = createCacheFile(SHARED_PATH);
    jest.spyOn(Directory.prototype, "delete").mockImplementationOnce(() => {
      throw new Error("delete directory: permission denied");
    });

    await deleteTemporaryFiles();

    expect(sharedFile.exists).toBe(false);
  });

  test("clears the files that other apps shared", async () => {
    clearSharedPayloads.mockClear();

    await deleteTemporaryFiles();

    expect(clearSharedPayloads).toHaveBeenCalled();
  });
});

describe("deleteOrphanedFiles", () => {
  test.each(MODULE_PATHS)("deletes %s", async (path) => {
    const file = createCacheFile(path);

    await deleteOrphanedFiles();

    expect(file.exists).toBe(false);
  });

  test("keeps a shared file, which the receiving app can still read", async () => {
    const file = createCacheFile(SHARED_PATH);

    await deleteOrphanedFiles();

    expect(file.exists).toBe(true);
  });
});

test.each([
  ["file:///cache/ImagePicker/screenshot.png", 1],
  ["content://media/external/images/1", 0],
])("deleteTemporaryFile of %s makes %i deletions", (uri, expected) => {
  jest.spyOn(File.prototype, "exists", "get").mockReturnValue(true);
  const deleteFile = jest.spyOn(File.prototype, "delete").mockReturnValue();

  deleteTemporaryFile(uri);

  expect(deleteFile).toHaveBeenCalledTimes(expected);
});
