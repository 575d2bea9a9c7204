import { readdirSync } from "node:fs";

/** Returns the path of the export in one directory of tests/fixtures/chat-exports. */
export const getExportPath = (caseName) => {
  const directory = `tests/fixtures/chat-exports/${caseName}`;
  return `${directory}/${readdirSync(directory).find((fileName) => fileName !== "expected.json")}`;
};

/** Operates the preview as a user does: by role and visible text. */
export class AppPage {
  isOffline = false;

  constructor(page, server) {
    Object.assign(this, { page, server });
  }

  /** Launches the app, signed in as `user` and from the deep link `link` when those are given. */
  async launch({ user, link } = {}) {
    const parameters = new URLSearchParams({
      api: this.server.url,
      ...(user && { token: user.token }),
      ...(link && { link }),
    });
    await this.page.goto(`/?${parameters}`);
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A string matches the whole name, and a RegExp any part of it. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl("button", name);
  }

  pressControl(role, name) {
    return this.getControl(role, name).click();
  }

  pressButton(name) {
    return this.pressControl("button", name);
  }

  /** Presses a control of the open sheet, and waits until that sheet has closed. */
  async pressInSheet(name, role = "button") {
    const sheet = this.page.getByRole("dialog").filter({ has: this.getControl(role, name) });
    await sheet.getByRole(role, { name, exact: true }).click();
    await sheet.waitFor({ state: "detached" });
  }

  fillField(label, text) {
    return this.getControl("textbox", label).fill(text);
  }

  async chooseFiles(buttonName, files) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Returns the array that collects the app's later POST requests to the API, which every upload is. */
  recordWrites() {
    const requests = [];
    this.page.on(
      "request",
      (request) =>
        request.method() === "POST" && request.url().includes("/api/") && requests.push(request),
    );
    return requests;
  }

  /** Restarts the app with the server unreachable. Setting `isOffline` to false reconnects it. */
  async restartOffline() {
    await this.waitForStoredCache();
    this.isOffline = true;
    await this.page.route(`${this.server.url}/**`, (route) =>
      this.isOffline ? route.abort() : route.continue(),
    );
    await this.page.routeWebSocket(/events/, (socket) =>
      this.isOffline ? socket.close() : socket.connectToServer(),
    );
    await this.page.reload();
  }

  /** Waits until storage has not changed for longer than the cache's write interval. */
  async waitForStoredCache() {
    let previous;
    let current = await this.readStorage();
    while (current !== previous) {
      await this.page.waitForTimeout(2500);
      [previous, current] = [current, await this.readStorage()];
    }
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }

  async signInWithCode(email) {
    await this.pressButton("الدخول بالإيميل");
    await this.fillField("الإيميل", email);
    await this.pressButton("إرسال الرمز");
    await this.getText("أرسلنا لك الرمز").waitFor();
    await this.fillField("رمز الدخول", await this.server.getLatestCode());
  }

  async completeOnboarding({ givesConsent = true } = {}) {
    await this.pressControl("radio", "بصيغة المؤنث");
    if (givesConsent) await this.pressControl("switch", /أسمح بتحليل/);
    await this.pressButton("متابعة");
  }

  async giveConsent() {
    await this.pressControl("switch", /أسمح بتحليل/);
    await this.pressButton("متابعة");
  }

  async signOut() {
    await this.pressControl("tab", "الإعدادات");
    await this.pressButton("تسجيل الخروج");
    await this.pressInSheet("تسجيل الخروج");
    await this.getButton("الدخول بالإيميل").waitFor();
  }

  /** Opens a relationship from its row on Home. */
  openRelationship(name = "نورة") {
    return this.pressButton(new RegExp(`^.?${name}`));
  }

  async sendSituation(text) {
    await this.fillField("وش صار؟", text);
    await this.pressButton("إرسال");
  }

  /** Opens the export guide from Home. */
  async openImport(name = "نورة") {
    await this.pressButton("استيراد محادثة");
    await this.pressInSheet(new RegExp(name));
  }
}
