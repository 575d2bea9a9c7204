import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { pressButton, pressControl, renderApp, runAndSettle } from "../../../tests/jest/renderApp";

const changeAppState = (state) =>
  runAndSettle(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );

const enableLock = async (overrides) => {
  AppState.addEventListener.mockClear();
  const deviceLock = {
    isAvailable: async () => true,
    authenticateOwner: jest.fn(async () => true),
    setAppSwitcherCover: jest.fn(),
    ...overrides,
  };
  const { api, services } = await renderApp({ services: { deviceLock } });
  await pressControl("tab", "الإعدادات");
  await pressControl("switch", "قفل التطبيق");
  deviceLock.authenticateOwner.mockClear().mockResolvedValue(false);
  return { api, deviceLock, push: services.push };
};

const leaveAndReturn = async () => {
  await changeAppState("background");
  await changeAppState("active");
};

test("hides the content after a return from the background", async () => {
  await enableLock();

  await leaveAndReturn();

  expect(screen.getByText("لمّاح مقفل")).toBeOnTheScreen();
  expect(screen.queryByText(/member@example.com/)).toBeNull();
});

test("does not prompt again after the user cancels", async () => {
  const { deviceLock } = await enableLock();
  await leaveAndReturn();

  await changeAppState("active");

  expect(deviceLock.authenticateOwner).toHaveBeenCalledTimes(1);
});

test("a notification waits behind the lock", async () => {
  const { api, deviceLock, push } = await enableLock();
  await leaveAndReturn();
  await runAndSettle(() => push.openNotification({ sessionId: "session-1" }));
  expect(api.listBodies("GET /sessions/session-1")).toHaveLength(0);
  deviceLock.authenticateOwner.mockResolvedValue(true);

  await pressButton("فتح لمّاح");

  expect(api.listBodies("GET /sessions/session-1")).toHaveLength(1);
});

test("covers the app switcher while enabled", async () => {
  const { deviceLock } = await enableLock();

  expect(deviceLock.setAppSwitcherCover).toHaveBeenLastCalledWith(true);
});

test("only the owner can turn the lock off", async () => {
  await enableLock();

  await pressControl("switch", "قفل التطبيق");

  expect(screen.getByRole("switch", { name: "قفل التطبيق" })).toBeChecked();
});

test("cannot be enabled on a phone without a passcode", async () => {
  await enableLock({ isAvailable: async () => false });

  expect(screen.getByText(/القفل يحتاج رمز/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "قفل التطبيق" })).not.toBeChecked();
});
