const { execSync } = require("node:child_process");

const { defineConfig } = require("@playwright/test");

const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || command -v google-chrome")
    .toString()
    .trim();

module.exports = defineConfig({
  outputDir: "artifacts/test-results",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${previewPort}`,
    actionTimeout: 30_000,
    locale: "ar-SA",
    timezoneId: "Asia/Riyadh",
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    // This width shows the dev panel beside the app.
    { name: "flows", testDir: "tests/flows", use: { viewport: { width: 800, height: 844 } } },
    ...PHONE_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: "tests/screenshots",
      timeout: 300_000,
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${previewPort} --no-clipboard --no-request-logging`,
    env: { NO_UPDATE_CHECK: "1" },
    port: previewPort,
  },
});
