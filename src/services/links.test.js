import * as Linking from "expo-linking";
import { Share } from "react-native";

import { links } from "./links";

jest.mock("expo-linking", () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));

const subscribeToLinks = async (initialUrl) => {
  const receivedUrls = [];
  const subscription = { remove: jest.fn() };
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  Linking.addEventListener.mockReturnValue(subscription);
  const unsubscribe = links.onReceive((url) => receivedUrls.push(url));
  await Linking.getInitialURL();
  return { receivedUrls, subscription, unsubscribe };
};

test.each([
  ["lammah://invite", ["lammah://invite"]],
  [null, []],
])("a launch with the URL %s reports %j", async (initialUrl, expected) => {
  const { receivedUrls } = await subscribeToLinks(initialUrl);

  expect(receivedUrls).toEqual(expected);
});

test("reports a URL that arrives while the app runs", async () => {
  const { receivedUrls } = await subscribeToLinks(null);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: "lammah://before-you-send" });

  expect(receivedUrls).toEqual(["lammah://before-you-send"]);
});

test("unsubscribing removes the native listener", async () => {
  const { subscription, unsubscribe } = await subscribeToLinks(null);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

test.each([
  [Share.sharedAction, true],
  [Share.dismissedAction, false],
])("after %s, shareText resolves to %s", async (action, expected) => {
  jest.spyOn(Share, "share").mockResolvedValue({ action });

  expect(await links.shareText("text")).toBe(expected);
});
