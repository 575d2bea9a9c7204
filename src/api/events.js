import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { client } from "./client";
import { reportServerUnreachable, useIsOnline } from "./connectivity";
import { createContentKey, queryKeys } from "./queryKeys";

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const DISCONNECTED_POLL_INTERVAL_MS = 2000;
const CONNECTED_POLL_INTERVAL_MS = 10_000;

let isConnected = false;

/** A running job is polled slowly even with the socket up, since events can be lost. */
export const getJobPollInterval = () =>
  isConnected ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS;

const handleEvent = (queryClient, { topic, id }) => {
  if (topic === "connected") {
    // Anything may have changed while the socket was down.
    queryClient.invalidateQueries({}, { cancelRefetch: false });
  } else if (topic === "memory" || topic === "deepReports") {
    queryClient.invalidateQueries({ queryKey: createContentKey(id, topic), refetchType: "all" });
  } else {
    queryClient.invalidateQueries({ queryKey: [topic] });
  }
};

const subscribeToEvents = (queryClient, token) => {
  let socket;
  let reconnectTimer;
  let reconnectDelay = MIN_RECONNECT_DELAY_MS;

  const openSocket = () => {
    socket = new WebSocket(`${client.defaults.baseURL.replace(/^http/, "ws")}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      isConnected = true;
      reconnectDelay = MIN_RECONNECT_DELAY_MS;
      handleEvent(queryClient, JSON.parse(data));
    };
    socket.onclose = () => {
      // The server closes the socket of a revoked token, which this refetch then discovers.
      if (isConnected) queryClient.invalidateQueries({ queryKey: queryKeys.user });
      isConnected = false;
      reportServerUnreachable();
      reconnectTimer = setTimeout(openSocket, reconnectDelay);
      reconnectDelay = Math.min(reconnectDelay * 2, MAX_RECONNECT_DELAY_MS);
    };
  };

  openSocket();
  return () => {
    isConnected = false;
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
};

/** Refetches whatever the server reports as changed. */
export const useServerEvents = (token) => {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(
    () => (isOnline ? subscribeToEvents(queryClient, token) : undefined),
    [queryClient, token, isOnline],
  );
};
