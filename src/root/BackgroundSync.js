import { useServerEvents } from "../api/events";
import { useOfflinePrefetch } from "../api/offlinePrefetch";
import { useAccount } from "../context/AuthContext";
import { useDeviceSync } from "./hooks/useDeviceSync";
import { useFollowUpNotifications } from "./hooks/useFollowUpNotifications";
import { usePurchaseSync } from "./hooks/usePurchaseSync";
import { useSharedFileCleanup } from "./hooks/useSharedFileCleanup";

/** Runs the signed-in app's effects in a component of their own, so they re-render no screen. */
const BackgroundSync = () => {
  useServerEvents(useAccount().token);
  useOfflinePrefetch();
  useDeviceSync();
  useFollowUpNotifications();
  usePurchaseSync();
  useSharedFileCleanup();
  return null;
};

export default BackgroundSync;
