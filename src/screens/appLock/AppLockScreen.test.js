import { screen } from "@testing-library/react-native";

import {
  changeAppState,
  deferNextCall,
  enableLock,
  leaveAndReturn,
} from "../../../tests/jest/appLock";
import { pressButton, pressControl, runAndSettle } from "../../../tests/jest/renderApp";

/** Returns to the app delayMs after an unlock prompt succeeded in the background. */
const authenticateInBackground = async (delayMs) => {
  const { deviceLock } = await enableLock();
  const resolvePrompt = deferNextCall(deviceLock.authenticateOwner);
  await leaveAndReturn();
  await changeAppState("background");
  await resolvePrompt(true);
  await runAndSettle(() => jest.advanceTimersByTime(delayMs));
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

test("stays locked when the owner left the app during a successful prompt", async () => {
  await authenticateInBackground(5000);

  expect(screen.getByText("لمّاح مقفل")).toBeOnTheScreen();
});

test("opens when the prompt itself sent the app to the background", async () => {
  await authenticateInBackground(0);

  expect(screen.queryByText("لمّاح مقفل")).toBeNull();
});

test("locks when the app is left during the prompt that turns the lock off", async () => {
  const { deviceLock } = await enableLock();
  const resolvePrompt = deferNextCall(deviceLock.authenticateOwner);
  await pressControl("switch", "قفل التطبيق");

  await leaveAndReturn();
  await resolvePrompt(false);

  expect(screen.getByText("لمّاح مقفل")).toBeOnTheScreen();
});

test("a press during the prompt opens no second prompt", async () => {
  const { deviceLock } = await enableLock();
  deferNextCall(deviceLock.authenticateOwner);
  await leaveAndReturn();

  await pressButton("فتح لمّاح");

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
  await enableLock({ isAvailable: false });

  expect(screen.getByText(/القفل يحتاج رمز/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "قفل التطبيق" })).not.toBeChecked();
});
