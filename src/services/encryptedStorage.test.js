import AsyncStorage from "@react-native-async-storage/async-storage";

import { createMemoryStorage } from "../../tests/jest/createTestServices";
import { createEncryptedStorage } from "./encryptedStorage";

const TEXT = "سوّي اللي يريحك 💔";

const storeText = async () => {
  const secureStorage = createMemoryStorage();
  const storage = createEncryptedStorage(secureStorage);
  await storage.setItem("draft", TEXT);
  return { secureStorage, storage };
};

test("reads a value after a restart", async () => {
  const { secureStorage } = await storeText();

  expect(await createEncryptedStorage(secureStorage).getItem("draft")).toBe(TEXT);
});

test("stores no plaintext", async () => {
  await storeText();

  const ciphertext = await AsyncStorage.getItem("draft");
  expect(Buffer.from(ciphertext, "base64").toString()).not.toContain(TEXT);
});

test("starts empty when the key is lost", async () => {
  await storeText();

  expect(await createEncryptedStorage(createMemoryStorage()).getItem("draft")).toBeNull();
});

test("applies overlapping writes in order", async () => {
  const { storage } = await storeText();

  await Promise.all([
    storage.setItem("draft", TEXT.repeat(20_000)),
    storage.setItem("draft", "آخر"),
  ]);

  expect(await storage.getItem("draft")).toBe("آخر");
});

test("clear destroys the values and the key", async () => {
  const { secureStorage, storage } = await storeText();

  await storage.clear();

  expect([...(await AsyncStorage.getAllKeys()), ...secureStorage.values]).toEqual([]);
});
