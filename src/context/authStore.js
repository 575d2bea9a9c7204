import { jwtDecode } from "jwt-decode";

import { deleteAuthSession, renewToken } from "../api/auth";
import { setCredentials } from "../api/client";
import { eraseAccount, openAccount, saveToken } from "./deviceAccount";

const RENEWAL_PERIOD_MS = 60 * 24 * 60 * 60 * 1000;

/** Holds the signed-in account: undefined until it is restored, and null when signed out. */
export const createAuthStore = (services) => {
  let account;
  let isSigningOut = false;
  const listeners = new Set();

  const setAccount = (nextAccount) => {
    account = nextAccount;
    setCredentials(account && { token: account.token, onUnauthorized: closeAccount });
    listeners.forEach((listener) => listener());
  };

  // A 401 keeps the drafts for the same account's next sign-in, unless the user is leaving.
  const closeAccount = async () => {
    if (!account) return;
    const erasure = eraseAccount(services, account, { keepsDrafts: !isSigningOut });
    setAccount(null);
    await erasure;
  };

  // Offline, the device still forgets the token, which then expires on the server.
  const tryDeleteAuthSession = () => deleteAuthSession().catch(() => {});

  return {
    getAccount: () => account,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // Unreadable storage must not hold the splash screen forever, or block the next sign-in.
    restoreAccount: () =>
      openAccount(services).then(setAccount, () =>
        services.encryptedStorage.clear().finally(() => setAccount(null)),
      ),
    signIn: async (token) => {
      await saveToken(services, token);
      setAccount(await openAccount(services));
    },
    /** Calls revokeAccess, then erases the device. The user stays signed in if it rejects. */
    signOut: async (revokeAccess = tryDeleteAuthSession) => {
      isSigningOut = true;
      try {
        await revokeAccess();
        await closeAccount();
      } finally {
        isSigningOut = false;
      }
    },
    renewExpiringToken: async () => {
      const renewedAccount = account;
      if (jwtDecode(account.token).exp * 1000 - Date.now() > RENEWAL_PERIOD_MS) return;
      const { token } = await renewToken();
      if (account !== renewedAccount) return;
      setAccount({ ...account, token });
      await saveToken(services, token);
    },
  };
};
