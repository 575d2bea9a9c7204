import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

/**
 * @typedef {object} DeviceLock
 * @property {() => Promise<boolean>} isAvailable Whether the phone has biometrics or a passcode.
 * @property {(labels: { promptMessage: string, cancelLabel: string }) => Promise<boolean>} authenticateOwner
 * @property {(isCovered: boolean) => Promise<void>} setAppSwitcherCover
 */

const MAX_BLUR = 1;

/** @type {DeviceLock} */
export const deviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateOwner: async (labels) => (await authenticateAsync(labels)).success,
  setAppSwitcherCover: (isCovered) => {
    if (Platform.OS === "ios")
      return isCovered
        ? enableAppSwitcherProtectionAsync(MAX_BLUR)
        : disableAppSwitcherProtectionAsync();
    // Android hides the preview only together with screenshots.
    return isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
