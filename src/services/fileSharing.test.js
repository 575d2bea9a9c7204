import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { fileSharing } from "./fileSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

test.each([
  ["keeps", 59, true],
  ["deletes", 60, false],
])("%s a shared file after %i minutes", async (_action, minuteCount, expected) => {
  await fileSharing.shareFile("card", { base64: "AAAA", extension: "png", mimeType: "image/png" });
  jest.advanceTimersByTime(minuteCount * 60_000);

  fileSharing.deleteExpiredFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(expected);
});
