import { getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { deviceLock } from "./deviceLock";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock("expo-screen-capture");

test.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
])("with the security level %s, isAvailable is %s", async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await deviceLock.isAvailable()).toBe(expected);
});

test("covers the app switcher with the platform's own call", async () => {
  await deviceLock.setAppSwitcherCover(true);

  expect(
    Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
  ).toHaveBeenCalled();
});
