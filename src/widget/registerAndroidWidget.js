import { Platform } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import DraftCheckWidget from "./DraftCheckWidget";

/** Call from an entry point: Android draws the widget in a headless task, with no screen mounted. */
export const registerAndroidWidget = () => {
  if (Platform.OS !== "android") return;
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(<DraftCheckWidget />));
};
