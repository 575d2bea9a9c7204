import { getDocumentAsync } from "expo-document-picker";
import { clearSharedPayloads, getResolvedSharedPayloadsAsync } from "expo-sharing";

import { chatFiles } from "./chatFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ size: 1, bytes: async () => uri })),
}));

const takeSharedFile = (...uris) => {
  clearSharedPayloads.mockClear();
  getResolvedSharedPayloadsAsync.mockResolvedValue(uris.map((contentUri) => ({ contentUri })));
  return chatFiles.takeSharedFile();
};

test("a cancelled picker yields no file", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await chatFiles.pickFile()).toBeNull();
});

test("selects the transcript among shared attachments", async () => {
  const file = await takeSharedFile("file:///contact.vcf", "file:///chat.txt");

  expect(await file.readBytes()).toBe("file:///chat.txt");
});

test("keeps the shared copies until deleteCopy", async () => {
  const file = await takeSharedFile("file:///chat.zip");
  expect(clearSharedPayloads).not.toHaveBeenCalled();

  file.deleteCopy();

  expect(clearSharedPayloads).toHaveBeenCalled();
});
