import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { printPage } from "../theme/print";
import { deleteTemporaryFile } from "./temporaryFiles";

/**
 * @typedef {object} PdfPrinter
 * @property {(assetModule: number) => Promise<string>} readAssetBase64 Reads a bundled font for embedding.
 * @property {(html: string) => Promise<import("./fileSharing").FileContent>} printDocument
 */

const { width, height, margin } = printPage;
// iOS takes the margins as an option, and Android takes them from the document's @page rule.
// eslint-disable-next-line no-restricted-syntax -- expo-print names physical page edges.
const margins = { top: margin, bottom: margin, left: margin, right: margin };

/** @type {PdfPrinter} */
export const pdfPrinter = {
  readAssetBase64: async (assetModule) => {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri).base64();
  },
  printDocument: async (html) => {
    // textZoom keeps Android's font scale out of the document.
    const options = { html, width, height, margins, textZoom: 100, base64: true };
    const { uri, base64 } = await printToFileAsync(options);
    deleteTemporaryFile(uri);
    return { base64, extension: "pdf", mimeType: "application/pdf" };
  },
};
