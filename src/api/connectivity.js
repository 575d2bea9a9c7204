import { addEventListener, configure } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 3000;

let probeServer = () => {};

/** Checks whether the server still answers, after a request got no response. */
export const reportServerUnreachable = () => probeServer();

/**
 * Tells react-query when the app is in the foreground, and that it is online only while the server
 * answers. Returns the function that stops monitoring.
 */
export const monitorConnectivity = (apiUrl) => {
  let retryTimer;
  let activeProbe;

  const cancelProbe = () => {
    clearTimeout(retryTimer);
    activeProbe?.abort();
  };

  probeServer = async () => {
    cancelProbe();
    activeProbe = new AbortController();
    const { signal } = activeProbe;
    try {
      await axios.get(`${apiUrl}/ready`, { signal, timeout: PROBE_TIMEOUT_MS });
      onlineManager.setOnline(true);
    } catch {
      if (signal.aborted) return;
      onlineManager.setOnline(false);
      retryTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  };

  // NetInfo's own reachability check would contact a third party.
  configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = addEventListener(() => probeServer());
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // The system drops connections in the background, so an earlier probe's result is obsolete.
    if (state === "active") probeServer();
  });

  return () => {
    cancelProbe();
    probeServer = () => {};
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
};

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);

export const useIsOnline = () =>
  useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
