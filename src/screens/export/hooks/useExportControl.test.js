import { deferNextCall, enableLock, leaveAndReturn } from "../../../../tests/jest/appLock";
import { pressButton, pressControl } from "../../../../tests/jest/renderApp";
import { plusQuota } from "../../../../tests/jest/samples";

const pdf = { base64: "JVBERg==", extension: "pdf", mimeType: "application/pdf" };
const report = {
  id: "report-1",
  status: "done",
  createdAt: "2026-03-14T09:00:00Z",
  content: {
    headline: "علاقة متينة",
    summary: "الودّ بينكم ثابت.",
    findings: [{ topic: "communication", title: "النمط", text: "تلميح", evidence: [] }],
    firstWeek: ["موعد ثابت"],
    secondWeek: ["سؤال بلطف"],
    messageCount: 120,
    sessionCount: 0,
  },
};

/** Presses a report's export button. The PDF is ready when `finishPrinting` is called. */
const startExport = async () => {
  const pdfPrinter = { readAssetBase64: async () => "", printDocument: jest.fn() };
  const finishPrinting = deferNextCall(pdfPrinter.printDocument);
  const { deviceLock, fileSharing } = await enableLock({
    services: { pdfPrinter },
    routes: {
      "GET /me/quota": plusQuota,
      "GET /relationships/relationship-1/reports": { items: [report] },
      "GET /reports/report-1/export": report,
    },
  });
  await pressControl("tab", "الرئيسية");
  await pressButton(/^.نورة/);
  await pressControl("tab", "المؤشرات");
  await pressButton(/التقرير العميق/);
  await pressButton(/علاقة متينة/);
  await pressButton("تصدير PDF");
  return { deviceLock, finishPrinting, shareFile: fileSharing.shareFile.mockResolvedValue() };
};

test("opens no share sheet while the app is locked", async () => {
  const { finishPrinting, shareFile } = await startExport();
  await leaveAndReturn();

  await finishPrinting(pdf);

  expect(shareFile).not.toHaveBeenCalled();
});

test("shares the waiting PDF once after the owner unlocks", async () => {
  const { deviceLock, finishPrinting, shareFile } = await startExport();
  await leaveAndReturn();
  await finishPrinting(pdf);
  deviceLock.authenticateOwner.mockResolvedValue(true);

  await pressButton("فتح لمّاح");
  await leaveAndReturn();

  expect(shareFile.mock.calls).toEqual([[expect.stringMatching(/^lammah-report-/), pdf]]);
});

test("opens no share sheet after the user leaves the screen", async () => {
  const { finishPrinting, shareFile } = await startExport();
  await pressButton("رجوع");

  await finishPrinting(pdf);

  expect(shareFile).not.toHaveBeenCalled();
});
