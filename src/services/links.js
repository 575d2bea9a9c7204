import * as Linking from "expo-linking";
import { Share } from "react-native";

/**
 * @typedef {object} Links
 * @property {(listener: (url: string) => void) => () => void} onReceive Reports the URL that
 *   launched the app and each later one. Returns the function that unsubscribes.
 * @property {(url: string) => Promise<unknown>} openUrl
 * @property {() => Promise<void>} openSystemSettings
 * @property {(text: string) => Promise<boolean>} shareText Opens the share sheet. Resolves to false
 *   when the user dismisses it, which only iOS reports.
 */

/** @type {Links} */
export const links = {
  onReceive: (listener) => {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  shareText: async (text) => (await Share.share({ message: text })).action === Share.sharedAction,
};
