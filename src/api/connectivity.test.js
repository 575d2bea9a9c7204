import { onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { mockApi } from "../../tests/jest/mockApi";
import { monitorConnectivity } from "./connectivity";

jest.useFakeTimers();

test("goes online at once on return to the foreground", async () => {
  mockApi();
  onlineManager.setOnline(false);
  const stopMonitoring = monitorConnectivity("http://api.test");
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState("active");
  await jest.advanceTimersByTimeAsync(0);
  stopMonitoring();

  expect(onlineManager.isOnline()).toBe(true);
});
