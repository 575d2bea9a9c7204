import { useUpdateUserMutation, useUser } from "../../api/user";
import { useAuth } from "../../context/AuthContext";
import { getDeviceTimeZone } from "../../utils/timeZone";
import { useForegroundEffect } from "./useForegroundEffect";

/** Renews the token and reports the time zone and the first launch. A failure is retried at the next return to the foreground. */
export const useDeviceSync = () => {
  const user = useUser();
  const { renewExpiringToken } = useAuth();
  const updateUser = useUpdateUserMutation();

  useForegroundEffect(() => {
    renewExpiringToken().catch(() => {});
    const timeZone = getDeviceTimeZone();
    if (timeZone !== user.timeZone) updateUser.mutate({ timeZone });
    if (!user.widgetReady) updateUser.mutate({ widgetReady: true });
  });
};
