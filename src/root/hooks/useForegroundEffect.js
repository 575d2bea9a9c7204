import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useIsOnline } from "../../api/connectivity";

/** Calls effect while online: at launch, on reconnection, and on each return to the foreground. */
export const useForegroundEffect = (effect) => {
  const isOnline = useIsOnline();
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    if (!isOnline) return undefined;
    runEffect();
    return focusManager.subscribe((isFocused) => isFocused && runEffect());
  }, [isOnline]);
};
