import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { pdfPrinter } from "./pdfPrinter";

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const BASE64 = "AQID";

const createFile = (fileName) => {
  const file = new File(Paths.cache, fileName);
  file.create();
  file.write(BASE64, { encoding: "base64" });
  return file;
};

const printDocument = async () => {
  const file = createFile("printed.pdf");
  printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: file.uri,
    base64: base64 ? BASE64 : undefined,
  }));
  return { file, content: await pdfPrinter.printDocument("<p></p>") };
};

test("printDocument resolves to the PDF's content", async () => {
  const { content } = await printDocument();

  expect(content).toEqual({ base64: BASE64, extension: "pdf", mimeType: "application/pdf" });
});

test("printDocument deletes the printed file", async () => {
  const { file } = await printDocument();

  expect(file.exists).toBe(false);
});

test("readAssetBase64 reads the asset's local file", async () => {
  const { uri } = createFile("font.ttf");
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: uri }) });

  expect(await pdfPrinter.readAssetBase64(1)).toBe(BASE64);
});
