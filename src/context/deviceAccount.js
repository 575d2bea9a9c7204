import { jwtDecode } from "jwt-decode";

import { QUERY_CACHE_KEY } from "../api/queryPersistence";
import { loadDraftStore } from "./draftStore";

const TOKEN_KEY = "authToken";
const OWNER_KEY = "ownerUserId";

/** Stores token, first erasing the data of any other account. */
export const saveToken = async ({ secureStorage, encryptedStorage }, token) => {
  const userId = jwtDecode(token).sub;
  if ((await encryptedStorage.getItem(OWNER_KEY)) !== userId) {
    await encryptedStorage.clear();
    await encryptedStorage.setItem(OWNER_KEY, userId);
  }
  await secureStorage.setItem(TOKEN_KEY, token);
};

/** Opens the data of the account whose token is stored, or resolves to null. */
export const openAccount = async ({ secureStorage, encryptedStorage }) => {
  const token = await secureStorage.getItem(TOKEN_KEY);
  const userId = token && jwtDecode(token).sub;
  // The iOS keychain outlives an uninstall, so a token counts only together with its owner's data.
  if (!token || (await encryptedStorage.getItem(OWNER_KEY)) !== userId) return null;

  let isOpen = true;
  const storage = {
    getItem: encryptedStorage.getItem,
    // A delayed write must not restore data after sign-out, or reach the next account.
    setItem: async (key, value) => isOpen && encryptedStorage.setItem(key, value),
    removeItem: async (key) => isOpen && encryptedStorage.removeItem(key),
    close: () => {
      isOpen = false;
    },
  };
  // Unsent screenshots stay in memory only, and end with the account.
  const imageContents = new Map();
  return { token, userId, storage, imageContents, draftStore: await loadDraftStore(storage) };
};

/** Erases the account from the device. Each step runs even when another fails. */
export const eraseAccount = (services, account, { keepsDrafts }) => {
  const { secureStorage, encryptedStorage, push, deleteTemporaryFiles } = services;
  account.storage.close();
  return Promise.allSettled([
    secureStorage.removeItem(TOKEN_KEY),
    keepsDrafts ? encryptedStorage.removeItem(QUERY_CACHE_KEY) : encryptedStorage.clear(),
    push.clearNotifications(),
    deleteTemporaryFiles(),
  ]);
};
