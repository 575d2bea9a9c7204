import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

/** @typedef {import("./secureStorage").KeyValueStorage & { clear: () => Promise<void> }} EncryptedStorage */

const ENCRYPTION_KEY_NAME = "storageEncryptionKey";
const BASE64_NONCE_LENGTH = 16;

/**
 * Encrypts AsyncStorage values with AES-256-GCM, under a key held in secureStorage. `clear` also
 * destroys the key.
 *
 * @param {import("./secureStorage").KeyValueStorage} secureStorage
 * @returns {EncryptedStorage}
 */
export const createEncryptedStorage = (secureStorage) => {
  let encryptionKey = null;
  let lastOperation = Promise.resolve();

  // Encryption is asynchronous, so without a queue an older write could overwrite a newer one.
  const serializeCalls =
    (operation) =>
    (...parameters) => {
      const runOperation = () => operation(...parameters);
      lastOperation = lastOperation.then(runOperation, runOperation);
      return lastOperation;
    };

  const createEncryptionKey = async () => {
    // Values without their key, as after a restore to another phone, can never be read.
    await removeAllItems();
    const newKey = await AESEncryptionKey.generate();
    await secureStorage.setItem(ENCRYPTION_KEY_NAME, await newKey.encoded("base64"));
    return newKey;
  };

  const getEncryptionKey = async () => {
    if (!encryptionKey) {
      const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
      encryptionKey = await (storedKey
        ? AESEncryptionKey.import(storedKey, "base64")
        : createEncryptionKey());
    }
    return encryptionKey;
  };

  return {
    getItem: serializeCalls(async (name) => {
      const key = await getEncryptionKey();
      const storedValue = await AsyncStorage.getItem(name);
      return storedValue && decryptText(storedValue, key);
    }),
    setItem: serializeCalls(async (name, value) =>
      AsyncStorage.setItem(name, await encryptText(value, await getEncryptionKey())),
    ),
    removeItem: serializeCalls((name) => AsyncStorage.removeItem(name)),
    clear: serializeCalls(async () => {
      encryptionKey = null;
      await secureStorage.removeItem(ENCRYPTION_KEY_NAME);
      await removeAllItems();
    }),
  };
};

// AsyncStorage.clear rejects on iOS when nothing was ever stored.
const removeAllItems = async () => {
  const names = await AsyncStorage.getAllKeys();
  await Promise.all(names.map((name) => AsyncStorage.removeItem(name)));
};

// Only these two calls handle base64 in both native modules: `ciphertext` ignores its encoding
// option there, and Android's `fromCombined` takes only bytes.
const encryptText = async (text, key) =>
  (await aesEncryptAsync(new TextEncoder().encode(text), key)).combined("base64");

const decryptText = async (storedValue, key) => {
  const sealedData = AESSealedData.fromParts(
    storedValue.slice(0, BASE64_NONCE_LENGTH),
    storedValue.slice(BASE64_NONCE_LENGTH),
  );
  return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
};
