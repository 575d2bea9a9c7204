import Constants from "expo-constants";
import { Platform } from "react-native";

import { deviceFunctions } from "../src/services/deviceFunctions";
import { createBrowserServices } from "./browser/browserServices";
import { createFakePush } from "./fakes/createFakePush";

export const isBrowser = Platform.OS === "web";

// A phone reaches the dev server on the same host as Metro.
const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:8080`;

export const devServices = {
  ...deviceFunctions,
  apiUrl,
  ...(isBrowser && createBrowserServices(apiUrl)),
  push: createFakePush(),
};
