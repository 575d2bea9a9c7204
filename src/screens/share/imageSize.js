import { PixelRatio } from "react-native";

/** The size of a share image, in pixels. */
export const IMAGE_SIZE = { width: 1080, height: 1920 };

/** Converts image pixels to layout points, so that one image pixel is one device pixel. */
export const convertPixels = (pixels) => pixels / PixelRatio.get();
