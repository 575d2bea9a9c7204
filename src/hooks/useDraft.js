import { useCallback, useSyncExternalStore } from "react";

import { useAccount } from "../context/AuthContext";

/**
 * Like useState for JSON values that survive leaving the screen and restarting the app. Setting
 * undefined restores defaultValue.
 */
export const useDraft = (key, defaultValue) => {
  const { draftStore } = useAccount();
  const value = useSyncExternalStore(draftStore.subscribe, () => draftStore.getDraft(key));
  const setValue = useCallback(
    (nextValue) => draftStore.setDraft(key, nextValue),
    [draftStore, key],
  );
  return [value ?? defaultValue, setValue];
};
