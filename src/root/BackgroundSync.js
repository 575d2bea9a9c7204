import { useServerEvents } from "../api/events";
import { useOfflinePrefetch } from "../api/offlinePrefetch";
import { useAccount } from "../context/AuthContext";
import { useDeviceSync } from "./hooks/useDeviceSync";
import { useFollowUpNotifications } from "./hooks/useFollowUpNotifications";

/** Runs the signed-in app's effects in a component of their own, so they re-render no screen. */
const BackgroundSync = () => {
  useServerEvents(useAccount().token);
  useOfflinePrefetch();
  useDeviceSync();
  useFollowUpNotifications();
  return null;
};

export default BackgroundSync;
