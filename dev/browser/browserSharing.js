import { Asset } from "expo-asset";

import { captureImage } from "../../src/services/imageCapture";

const encodeBase64 = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(",")[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** The preview downloads a file instead of sharing it. */
export const browserSharingServices = {
  /** @type {import("../../src/services/imageCapture").CaptureImage} */
  captureImage: async (element, size) => {
    // In a browser view-shot applies the transforms of ancestors, so it captures an unscaled copy.
    const copy = document.body.appendChild(element.cloneNode(true));
    Object.assign(copy.style, { position: "fixed", top: 0, left: 0, zIndex: -1 });
    return captureImage(copy, size).finally(() => copy.remove());
  },
  /** @type {import("../../src/services/fileSharing").FileSharing} */
  fileSharing: {
    shareFile: async (baseName, { base64, extension, mimeType }) => {
      const link = document.createElement("a");
      link.href = `data:${mimeType};base64,${base64}`;
      link.download = `${baseName}.${extension}`;
      link.click();
    },
    deleteExpiredFiles: () => {},
  },
  /** @type {import("../../src/services/pdfPrinter").PdfPrinter} */
  pdfPrinter: {
    readAssetBase64: async (assetModule) =>
      encodeBase64(await (await fetch(Asset.fromModule(assetModule).uri)).blob()),
    // A page cannot write a PDF, so this is the HTML document, which the browser can then print.
    printDocument: async (html) => ({
      base64: await encodeBase64(new Blob([html])),
      extension: "html",
      mimeType: "text/html",
    }),
  },
};
