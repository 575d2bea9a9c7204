import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useIsOnline } from "../../api/connectivity";
import { useUpdateUserMutation, useUser } from "../../api/user";
import { useAuth } from "../../context/AuthContext";
import { getDeviceTimeZone } from "../../utils/timeZone";

/** Renews the token and reports the time zone and the first launch. A failure is retried at the next return to the foreground. */
export const useDeviceSync = () => {
  const user = useUser();
  const isOnline = useIsOnline();
  const { renewExpiringToken } = useAuth();
  const updateUser = useUpdateUserMutation();

  const synchronizeDevice = useEffectEvent(() => {
    renewExpiringToken().catch(() => {});
    const timeZone = getDeviceTimeZone();
    if (timeZone !== user.timeZone) updateUser.mutate({ timeZone });
    if (!user.widgetReady) updateUser.mutate({ widgetReady: true });
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    synchronizeDevice();
    return focusManager.subscribe((isFocused) => isFocused && synchronizeDevice());
  }, [isOnline]);
};
