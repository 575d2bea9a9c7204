import Constants from "expo-constants";
import { Platform } from "react-native";

import { deviceFunctions } from "../src/services/deviceFunctions";
import { createBrowserServices } from "./browser/browserServices";
import { createFakeBilling } from "./fakes/createFakeBilling";
import { createFakePush } from "./fakes/createFakePush";

export const isBrowser = Platform.OS === "web";

// A phone reaches the dev server on the same host as Metro.
const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:8080`;

const platformServices = {
  ...deviceFunctions,
  apiUrl,
  ...(isBrowser && createBrowserServices(apiUrl)),
};

export const devServices = {
  ...platformServices,
  billing: createFakeBilling(platformServices.apiUrl),
  push: createFakePush(),
};
