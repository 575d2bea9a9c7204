import { AppState } from "react-native";

import { pressControl, renderApp, runAndSettle } from "./renderApp";

export const changeAppState = (state) =>
  runAndSettle(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );

export const leaveAndReturn = async () => {
  await changeAppState("background");
  await changeAppState("active");
};

/** Mounts the app and turns the lock on in Settings. Every later prompt is cancelled. */
export const enableLock = async ({ routes, services, isAvailable = true } = {}) => {
  AppState.addEventListener.mockClear();
  const deviceLock = {
    isAvailable: async () => isAvailable,
    authenticateOwner: jest.fn(async () => true),
    setAppSwitcherCover: jest.fn(),
  };
  const app = await renderApp({ routes, services: { ...services, deviceLock } });
  await pressControl("tab", "الإعدادات");
  await pressControl("switch", "قفل التطبيق");
  deviceLock.authenticateOwner.mockClear().mockResolvedValue(false);
  return { api: app.api, ...app.services };
};

/** Keeps the next call of mockFunction pending, and returns a function that resolves it. */
export const deferNextCall = (mockFunction) => {
  let resolveCall;
  mockFunction.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return (value) => runAndSettle(() => resolveCall(value));
};
