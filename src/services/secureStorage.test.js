import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  deleteItemAsync: jest.fn(),
  getItemAsync: async (key) => `value of ${key}`,
  setItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: "afterFirstUnlockThisDeviceOnly" };

test("setItem stores a value that no backup can move to another phone", async () => {
  await secureStorage.setItem("authToken", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("authToken", "token", EXPECTED_OPTIONS);
});

test("getItem resolves to the stored value", async () => {
  expect(await secureStorage.getItem("authToken")).toBe("value of authToken");
});

test("removeItem deletes the stored value", async () => {
  await secureStorage.removeItem("authToken");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("authToken", EXPECTED_OPTIONS);
});
