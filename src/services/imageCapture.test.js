import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { captureImage } from "./imageCapture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

test("requests the size in points on iOS and in pixels on Android", async () => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  const expected = { ios: { width: 360, height: 640 }, android: { width: 1080, height: 1920 } };

  await captureImage({}, { width: 1080, height: 1920 });

  expect(captureRef.mock.calls[0][1]).toMatchObject(expected[Platform.OS]);
});
