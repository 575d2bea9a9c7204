import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

/**
 * Renders a mounted view as a PNG of exactly `size` pixels.
 *
 * @typedef {(view: import("react-native").View, size: { width: number, height: number }) =>
 *   Promise<import("./fileSharing").FileContent>} CaptureImage
 */

/** @type {CaptureImage} */
export const captureImage = async (view, { width, height }) => {
  // view-shot takes the size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const base64 = await captureRef(view, {
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
    format: "png",
    result: "base64",
  });
  return { base64, extension: "png", mimeType: "image/png" };
};
