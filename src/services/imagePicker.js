import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

/**
 * @typedef {object} PickedImage A re-encoded JPEG, which has none of the original's metadata.
 * @property {string} base64
 * @property {number} width
 * @property {number} height
 *
 * @typedef {object} ImagePicker
 * @property {(maxCount: number) => Promise<PickedImage[]>} pickImages Leaves no file behind. A
 *   browser's picker can return more than maxCount.
 */

const MAX_WIDTH = 1080;
const MAX_PIXEL_COUNT = 12_000_000;
const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8, base64: true };

/** Bounds the width and the pixel count but not the height, so that a long screenshot stays legible. */
export const computeUploadSize = ({ width, height }) => {
  const widthAtPixelLimit = Math.floor(Math.sqrt((MAX_PIXEL_COUNT * width) / height));
  const uploadWidth = Math.min(width, MAX_WIDTH, widthAtPixelLimit);
  return { width: uploadWidth, height: Math.floor((height * uploadWidth) / width) };
};

const saveResizedJpeg = async (uri) => {
  const context = ImageManipulator.manipulate(uri);
  // The size that the picker reports can be zero, or precede the EXIF rotation.
  const original = await context.renderAsync();
  const resized = await context.resize(computeUploadSize(original)).renderAsync();
  const jpeg = await resized.saveAsync(JPEG_OPTIONS);
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return jpeg;
};

/** @type {(deleteFile: (uri: string) => void) => ImagePicker} */
export const createImagePicker = (deleteFile) => ({
  pickImages: async (maxCount) => {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    if (canceled) return [];
    try {
      const images = [];
      // One at a time, since a decoded photo can take 200 MB.
      for (const asset of assets) {
        const { uri, base64, width, height } = await saveResizedJpeg(asset.uri);
        deleteFile(uri);
        images.push({ base64, width, height });
      }
      return images;
    } finally {
      assets.forEach(({ uri }) => deleteFile(uri));
    }
  },
});
