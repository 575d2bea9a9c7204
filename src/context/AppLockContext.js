import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState, Keyboard } from "react-native";

import { useDraft } from "../hooks/useDraft";
import { useTranslate } from "../i18n";
import { useServices } from "./ServicesContext";

// Android's passcode screen is another activity, whose result can arrive just before "active".
const FOREGROUND_TIMEOUT_MS = 1500;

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
  const isInBackground = useRef(false);
  const unlockDeadline = useRef(0);

  const authenticateOwner = async () => {
    if (isPrompting.current) return false;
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

  const unlockApp = async () => {
    if (!(await authenticateOwner())) return;
    // An owner who left the app during the prompt must not unlock it for whoever opens it next.
    if (isInBackground.current) unlockDeadline.current = performance.now() + FOREGROUND_TIMEOUT_MS;
    else setIsLocked(false);
  };

  const changeEnabled = async (nextIsEnabled) => {
    if (!(await authenticateOwner())) return;
    setIsEnabled(nextIsEnabled);
    setIsLocked(false);
  };

  const promptOnce = useEffectEvent(() => {
    if (shouldPrompt.current) unlockApp();
    shouldPrompt.current = false;
  });

  const handleAppState = useEffectEvent((state) => {
    if (state === "background") {
      isInBackground.current = true;
      // The system prompt can itself cause this state, and cancelling it must not open it again.
      shouldPrompt.current = !isPrompting.current;
      Keyboard.dismiss();
      setIsLocked(true);
    } else if (state === "active") {
      isInBackground.current = false;
      if (performance.now() < unlockDeadline.current) setIsLocked(false);
      unlockDeadline.current = 0;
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
