import { billing } from "./billing";
import { deviceFunctions } from "./deviceFunctions";
import { push } from "./push";

/**
 * Everything that an entry point hands to `App`. Each service's file defines its interface.
 *
 * @typedef {typeof deviceServices} Services
 */

export const deviceServices = {
  ...deviceFunctions,
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  billing,
  push,
};
