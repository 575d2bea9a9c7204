import { createContext, useContext, useEffect, useState, useSyncExternalStore } from "react";

import { setApiUrl } from "../api/client";
import { monitorConnectivity } from "../api/connectivity";
import { createAuthStore } from "./authStore";
import { useServices } from "./ServicesContext";

const AuthContext = createContext(null);
const AccountContext = createContext(null);

/** Returns `signIn`, `signOut` and `renewExpiringToken`. */
export const useAuth = () => useContext(AuthContext);

/** Returns the signed-in account, or null. */
export const useAccount = () => useContext(AccountContext);

/** Connects the API client, and renders its children once the stored token has been read. */
export const AuthProvider = ({ children }) => {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services));
  const account = useSyncExternalStore(store.subscribe, store.getAccount);

  useEffect(() => {
    setApiUrl(services.apiUrl);
    store.restoreAccount();
    return monitorConnectivity(services.apiUrl);
  }, [services, store]);

  if (account === undefined) return null;
  return (
    <AuthContext value={store}>
      <AccountContext value={account}>{children}</AccountContext>
    </AuthContext>
  );
};
