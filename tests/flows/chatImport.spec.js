import JSZip from "jszip";

import { getExportPath } from "../browser/AppPage";
import { createLongExport } from "../browser/chatExports";
import { expect, test } from "../browser/fixtures";

test.beforeEach(async ({ app, user, relationship }) => {
  await app.launch({ user });
  await app.getText(relationship.name).waitFor();
});

const uploadLongExport = async (app) => {
  await app.openImport();
  await app.chooseFiles("اختيار ملف", createLongExport(400));
  await app.pressControl("radio", /سارة/);
  await app.pressButton(/موافقة/);
};

test("acceptance 4: a 120-message export previews its count, and the card's shares sum to 100%", async ({
  app,
}) => {
  await app.openImport();
  await app.chooseFiles("اختيار ملف", getExportPath("acceptance-120-messages"));
  await expect(app.getText("120 رسالة من واتساب")).toBeVisible();
  await app.getControl("radio", /رسالة/).first().click();

  await app.pressButton("موافقة، حلّل 120 رسالة");

  await expect(app.getButton("نسخ الرد")).toBeVisible();
  await app.pressButton(/بطاقة العلاقة/);
  await expect(app.getText(/^\d+%$/)).toHaveCount(2);
  const [shareMe, shareThem] = await app.getText(/^\d+%$/).allTextContents();
  expect(parseInt(shareMe) + parseInt(shareThem)).toBe(100);
});

test("acceptance 7: a PDF shows the unsupported format error and nothing is saved", async ({
  app,
  user,
}) => {
  await app.openImport();
  const writes = app.recordWrites();

  await app.chooseFiles("اختيار ملف", getExportPath("pdf-document"));

  await expect(app.getText("صيغة الملف غير مدعومة")).toBeVisible();
  expect(writes).toEqual([]);
  expect(await user.callApi("GET", "/imports")).toEqual({ items: [] });
});

test("nothing is sent before confirmation, and then only the two people in the range", async ({
  app,
  page,
}) => {
  const lines = [
    "[14/01/2026, 21:00:00] Sara: old",
    "[14/03/2026, 21:00:00] Sara: mine",
    "[14/03/2026, 21:01:00] Huda: third person",
    "[14/03/2026, 21:02:00] Reem: theirs",
  ];
  await app.openImport();
  const writes = app.recordWrites();
  await app.chooseFiles("اختيار ملف", {
    name: "_chat.txt",
    mimeType: "text/plain",
    buffer: Buffer.from(lines.join("\n")),
  });
  await app.pressButton(/أي وحدة أنتِ/);
  await app.pressInSheet(/Sara/, "radio");
  await app.pressButton(/الطرف الثاني/);
  await app.pressInSheet(/Reem/, "radio");
  await app.pressControl("radio", "آخر أسبوع");
  expect(writes).toEqual([]);

  const upload = page.waitForRequest(/imports\?requestId/);
  await app.pressButton(/موافقة/);

  const archive = await JSZip.loadAsync((await upload).postDataBuffer());
  const actual = (await archive.file("messages.jsonl").async("string"))
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(actual).toEqual([
    { author: "me", sentAt: "2026-03-14T21:00:00", text: "mine" },
    { author: "them", sentAt: "2026-03-14T21:02:00", text: "theirs" },
  ]);
});

test("progress survives a restart", async ({ app, page, server }) => {
  await server.setModelBehavior({ delaySeconds: 15 });
  await uploadLongExport(app);
  await app.getText("نقرا محادثتك").waitFor();

  await page.reload();
  await app.openRelationship();

  await expect(app.getText("نقرا المحادثة…")).toBeVisible();
  await server.setModelBehavior({});
  await expect(app.getButton("نسخ الرد")).toBeVisible();
});

test("the reading arrives by polling when the WebSocket is down", async ({ app, page, server }) => {
  await page.routeWebSocket(/events/, (socket) => socket.close());
  await page.reload();
  await server.setModelBehavior({ delaySeconds: 1 });

  await uploadLongExport(app);

  await expect(app.getButton("نسخ الرد")).toBeVisible();
});

test("a failed import finishes after Retry", async ({ app, server }) => {
  await server.setModelBehavior({ mode: "fail" });
  await uploadLongExport(app);
  await app.getText("ما انحسبت عليك").waitFor();
  await server.setModelBehavior({});

  await app.pressButton("جرّبي مرة ثانية");

  await expect(app.getButton("نسخ الرد")).toBeVisible();
});

test("a quote opens in its context", async ({ app }) => {
  await uploadLongExport(app);

  await app.pressButton(/«.*نورة/);

  await expect(app.getControl("dialog", "الاقتباس في سياقه")).toContainText("خليها لين تفضين");
});

test("a file from the share sheet is previewed, then asks for its relationship", async ({
  app,
}) => {
  await app.chooseFiles("Share a file", createLongExport(40));
  await app.pressControl("radio", /سارة/);
  await app.pressButton(/موافقة/);
  await app.pressInSheet(/نورة/);
  await app.getButton("نسخ الرد").waitFor();

  await app.pressControl("tab", "المؤشرات");

  await expect(app.getText("أول تحليل")).toBeVisible();
});
