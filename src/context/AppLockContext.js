import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState, Keyboard } from "react-native";

import { useDraft } from "../hooks/useDraft";
import { useTranslate } from "../i18n";
import { useServices } from "./ServicesContext";

const AppLockContext = createContext(null);

export const useAppLock = () => useContext(AppLockContext);

/** While enabled, locks at launch and whenever the app goes to the background. */
export const AppLockProvider = ({ children }) => {
  const t = useTranslate();
  const { deviceLock } = useServices();
  const [isEnabled, setIsEnabled] = useDraft("isAppLockEnabled", false);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const shouldPrompt = useRef(isEnabled);
  const isPrompting = useRef(false);

  const authenticateOwner = async () => {
    isPrompting.current = true;
    try {
      // Only the owner can remove the passcode, and without one the lock could never open again.
      if (!(await deviceLock.isAvailable())) return true;
      return await deviceLock.authenticateOwner({
        promptMessage: t("appLock.unlock"),
        cancelLabel: t("common.cancel"),
      });
    } finally {
      isPrompting.current = false;
    }
  };

  const unlockApp = () => authenticateOwner().then((isOwner) => isOwner && setIsLocked(false));

  const changeEnabled = async (nextIsEnabled) => {
    if (await authenticateOwner()) setIsEnabled(nextIsEnabled);
  };

  const promptOnce = useEffectEvent(() => {
    if (shouldPrompt.current) unlockApp();
    shouldPrompt.current = false;
  });

  // The system prompt itself changes the app state, which must neither lock nor prompt again.
  const handleAppState = useEffectEvent((state) => {
    if (isPrompting.current) return;
    if (state === "background") {
      Keyboard.dismiss();
      shouldPrompt.current = true;
      setIsLocked(true);
    } else if (state === "active") {
      promptOnce();
    }
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    deviceLock.setAppSwitcherCover(true);
    promptOnce();
    const subscription = AppState.addEventListener("change", (state) => handleAppState(state));
    return () => {
      subscription.remove();
      deviceLock.setAppSwitcherCover(false);
    };
  }, [isEnabled, deviceLock]);

  return (
    <AppLockContext value={{ isEnabled, isLocked, changeEnabled, unlockApp }}>
      {children}
    </AppLockContext>
  );
};
