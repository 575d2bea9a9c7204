import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { computeUploadSize, createImagePicker } from "./imagePicker";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const createContext = (uri) => {
  const image = {
    width: 100,
    height: 200,
    release: () => {},
    saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
  };
  const context = {
    release: () => {},
    resize: () => context,
    renderAsync: async () => (uri === "corrupt" ? Promise.reject(new Error("decode")) : image),
  };
  return context;
};

const pickFiles = (uris) => {
  const deletedUris = [];
  ImageManipulator.manipulate.mockImplementation(createContext);
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
  return { deletedUris, result: createImagePicker((uri) => deletedUris.push(uri)).pickImages(3) };
};

test.each([
  ["keeps a small image", [750, 1334], [750, 1334]],
  ["bounds the width of one screen", [1290, 2796], [1080, 2340]],
  ["keeps the width of a long screenshot", [1080, 11_000], [1080, 11_000]],
  ["narrows a screenshot only to the pixel limit", [1080, 20_000], [804, 14_888]],
])("computeUploadSize %s", (_title, [width, height], expected) => {
  const actual = computeUploadSize({ width, height });

  expect([actual.width, actual.height]).toEqual(expected);
});

test("deletes the picker's copy and the re-encoded file", async () => {
  const { deletedUris, result } = pickFiles(["photo.heic"]);

  await result;

  expect(deletedUris).toEqual(["photo.heic.jpeg", "photo.heic"]);
});

test("deletes every copy when an image cannot be decoded", async () => {
  const { deletedUris, result } = pickFiles(["corrupt", "second.png"]);

  await expect(result).rejects.toThrow("decode");

  expect(deletedUris).toEqual(["corrupt", "second.png"]);
});
