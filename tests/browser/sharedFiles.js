import { readFile } from "node:fs/promises";

/** Presses a share or export button and returns the bytes of the file that the preview downloads. */
export const receiveSharedFile = async (app, buttonName) => {
  const download = app.page.waitForEvent("download");
  await app.pressButton(buttonName);
  return readFile(await (await download).path());
};

/** Presses an export button and returns a page that shows the document given to the PDF printer. */
export const openExportedDocument = async (app, buttonName) => {
  const html = await receiveSharedFile(app, buttonName);
  const documentPage = await app.page.context().newPage();
  await documentPage.setContent(html.toString());
  return documentPage;
};

/** Returns a reading whose texts have the most characters that the server accepts. */
export const createLongestReading = () => {
  const fillText = (length) =>
    "".padEnd(length, "غالبًا الموضوع أكبر من موقف واحد، ويحتاج كلام هادي. ");
  return {
    situation: fillText(1500),
    nextStep: fillText(1500),
    evidence: [
      { quote: "".padEnd(4000, "عادي تعودت سوّي اللي يريحك "), author: "them", source: "typed" },
    ],
  };
};

/** Overrides fields of every reading that the API lists. */
export const overrideReadings = (page, overrides) =>
  page.route(/sessions\/.+\/messages/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const { reading } of json.items) if (reading) Object.assign(reading, overrides);
    await route.fulfill({ response, json });
  });
