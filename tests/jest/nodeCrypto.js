// The part of expo-crypto that the app uses, on Node's Web Crypto, since Jest has no native modules.
import { createHash, getRandomValues, randomBytes, randomUUID, subtle } from "node:crypto";

const createKey = async (bytes) => ({
  cryptoKey: await subtle.importKey("raw", bytes, "AES-GCM", false, ["encrypt", "decrypt"]),
  encoded: async (encoding) => bytes.toString(encoding),
});

export const AESEncryptionKey = {
  generate: () => createKey(randomBytes(32)),
  import: (text, encoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromParts: (iv, ciphertext) => ({
    iv: Buffer.from(iv, "base64"),
    ciphertext: Buffer.from(ciphertext, "base64"),
  }),
};

export const aesEncryptAsync = async (plaintext, { cryptoKey }) => {
  const iv = randomBytes(12);
  const ciphertext = Buffer.from(
    await subtle.encrypt({ name: "AES-GCM", iv }, cryptoKey, plaintext),
  );
  return { combined: async (encoding) => Buffer.concat([iv, ciphertext]).toString(encoding) };
};

export const aesDecryptAsync = async ({ iv, ciphertext }, { cryptoKey }) =>
  new Uint8Array(await subtle.decrypt({ name: "AES-GCM", iv }, cryptoKey, ciphertext));

export const CryptoDigestAlgorithm = { SHA256: "sha256" };
export const CryptoEncoding = { BASE64: "base64" };

export const digestStringAsync = async (algorithm, text, { encoding }) =>
  createHash(algorithm).update(text).digest(encoding);

export { getRandomValues, randomUUID };
