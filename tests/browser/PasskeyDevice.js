/**
 * Operates the passkey page with Chromium's virtual authenticator. An authenticator belongs to one
 * window, so its credentials are copied to the next.
 */
export class PasskeyDevice {
  credentialsById = new Map();

  constructor(app) {
    this.app = app;
  }

  /** Presses a button of the app and returns the window that it opens. */
  async openPage(buttonName) {
    const popup = this.app.page.waitForEvent("popup");
    await this.app.pressButton(buttonName);
    return popup;
  }

  /** Runs a ceremony until its window has closed. `isUserVerified` is the biometric check's result. */
  async runCeremony(buttonName, { isUserVerified = true } = {}) {
    const popup = await this.openPage(buttonName);
    const startButton = popup.getByRole("button", { name: "متابعة" });
    await popup.waitForLoadState();
    await this.attachAuthenticator(popup, isUserVerified);
    await Promise.all([popup.waitForEvent("close"), startButton.click({ noWaitAfter: true })]);
  }

  async attachAuthenticator(popup, isUserVerified) {
    const devTools = await popup.context().newCDPSession(popup);
    await devTools.send("WebAuthn.enable");
    const { authenticatorId } = await devTools.send("WebAuthn.addVirtualAuthenticator", {
      options: {
        protocol: "ctap2",
        transport: "internal",
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified,
      },
    });
    for (const credential of this.credentialsById.values()) {
      await devTools.send("WebAuthn.addCredential", { authenticatorId, credential });
    }
    const saveCredential = ({ credential }) =>
      this.credentialsById.set(credential.credentialId, credential);
    devTools.on("WebAuthn.credentialAdded", saveCredential);
    devTools.on("WebAuthn.credentialAsserted", saveCredential);
  }

  async openPasskeysScreen() {
    await this.app.pressControl("tab", "الإعدادات");
    await this.app.pressButton(/مفاتيح المرور/);
  }

  enrolPasskey() {
    return this.runCeremony("إضافة مفتاح مرور");
  }

  signIn(options) {
    return this.runCeremony("الدخول بمفتاح المرور", options);
  }
}
