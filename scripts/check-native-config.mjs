// Generates both native projects in a temporary directory and checks them. It compiles nothing.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import configPlugins from "expo/config-plugins.js";

const { Manifest } = configPlugins.AndroidConfig;

const PREBUILD_INPUTS = [
  "app.config.js",
  "assets",
  "package.json",
  "plugins",
  "src/i18n",
  "targets",
];
const APPLE_TEAM_ID = "ABCDE12345";
const ANDROID_ROOT = "android/app/src/main";
const ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE", // The offline notice.
  "android.permission.DETECT_SCREEN_CAPTURE", // expo-screen-capture uses it at launch on Android 14.
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS", // Follow-ups.
  "android.permission.RECEIVE_BOOT_COMPLETED", // Scheduled follow-ups survive a restart.
  "android.permission.USE_BIOMETRIC", // The app lock.
  "android.permission.USE_FINGERPRINT", // The app lock before Android 9.
  "android.permission.VIBRATE", // Haptics.
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "lammah-prebuild-"));
const getOutputPath = (filePath) => path.join(projectDirectory, filePath);
const readOutput = (filePath) => readFileSync(getOutputPath(filePath), "utf8");
const readPlist = (filePath) => readOutput(filePath).replace(/>\s+</g, "><");
const readXcodeProject = () => readOutput("ios/Lammah.xcodeproj/project.pbxproj");
const readAppManifest = () =>
  Manifest.readAndroidManifestAsync(getOutputPath(`${ANDROID_ROOT}/AndroidManifest.xml`));
const getName = (element) => element.$["android:name"];

const readLibraryManifests = () => {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  const manifestPaths = Object.keys(packages)
    .map((directory) => path.join(directory, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  return Promise.all(manifestPaths.map((filePath) => Manifest.readAndroidManifestAsync(filePath)));
};

/** Returns one attribute of each data element in the main activity's filter for an intent action. */
const listIntentData = async (action, attribute) =>
  Manifest.getMainActivityOrThrow(await readAppManifest())
    ["intent-filter"].filter(
      (filter) => getName(filter.action[0]) === `android.intent.action.${action}`,
    )
    .flatMap((filter) => filter.data.map((data) => data.$[attribute]));

before(() => {
  for (const input of PREBUILD_INPUTS) cpSync(input, getOutputPath(input), { recursive: true });
  symlinkSync(path.resolve("node_modules"), getOutputPath("node_modules"));
  execFileSync("expo", ["prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, APPLE_TEAM_ID, CI: "1" },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test("iOS embeds the widget and the share extension", () => {
  const actual = readXcodeProject().match(
    /[\w-]+(?=\.appex in Embed Foundation Extensions \*\/,)/g,
  );

  assert.deepEqual(actual.sort(), ["DraftCheckWidget", "expo-sharing-extension"]);
});

test("every iOS target is signed with APPLE_TEAM_ID", () => {
  const project = readXcodeProject();
  const expected = project.match(/PRODUCT_BUNDLE_IDENTIFIER = /g).map(() => APPLE_TEAM_ID);

  assert.deepEqual(project.match(/(?<=DEVELOPMENT_TEAM = )\w+/g), expected);
});

test("the iOS widget has the link and the text of the Android widget", () => {
  const { title, action, description } = JSON.parse(readOutput("src/i18n/nativeText.json")).widget;
  const source = readOutput("targets/widget/DraftCheckWidget.swift");

  for (const expected of ["lammah://before-you-send", title, action, description])
    assert(source.includes(`"${expected}"`), `DraftCheckWidget.swift lacks "${expected}"`);
});

test("the iOS widget has its logo", () => {
  assert(existsSync(getOutputPath("targets/widget/Assets.xcassets/logo.imageset/3x.png")));
});

test("Android declares the widget provider", async () => {
  const [receiver] = Manifest.getMainApplicationOrThrow(await readAppManifest()).receiver;

  assert.equal(getName(receiver), ".widget.DraftCheckWidget");
  assert.equal(getName(receiver["meta-data"][0]), "android.appwidget.provider");
});

test("both platforms open lammah:// links", async () => {
  assert.match(readPlist("ios/Lammah/Info.plist"), /URLSchemes<\/key><array><string>lammah</);
  assert((await listIntentData("VIEW", "android:scheme")).includes("lammah"));
});

test("the iOS share extension takes one file under the app's name", () => {
  const actual = readPlist("ios/expo-sharing-extension/Info.plist");

  assert.match(actual, /SupportsFileWithMaxCount<\/key><integer>1</);
  assert.match(actual, /CFBundleDisplayName<\/key><string>لمّاح</);
});

for (const action of ["SEND", "SEND_MULTIPLE"]) {
  test(`Android takes chat exports through ${action}`, async () => {
    const actual = await listIntentData(action, "android:mimeType");

    for (const expected of ["text/*", "application/zip", "application/json"])
      assert(actual.includes(expected), `${action} does not accept ${expected}`);
  });
}

test("both platforms force right-to-left layout", () => {
  assert.match(readPlist("ios/Lammah/Info.plist"), /forcesRTL<\/key><true\/>/);
  assert.match(readOutput(`${ANDROID_ROOT}/res/values/strings.xml`), /forcesRTL"[^>]*>true</);
  assert.match(readOutput(`${ANDROID_ROOT}/AndroidManifest.xml`), /supportsRtl="true"/);
});

test("an iOS release has only the permission strings that it uses, each in Arabic", () => {
  const entries = readPlist("ios/Lammah/Info.plist").matchAll(
    /NS(\w+)UsageDescription<\/key><string>([^<]*)/g,
  );
  const { LocalNetwork, ...actual } = Object.fromEntries(
    [...entries].map((entry) => entry.slice(1)),
  );

  // The dev launcher's build phase removes its own entry from a release.
  assert.match(LocalNetwork, /^Expo Dev Launcher/);
  assert.deepEqual(Object.keys(actual).sort(), ["FaceID", "PhotoLibrary", "PhotoLibraryAdd"]);
  for (const text of Object.values(actual)) assert.match(text, /^\p{Script=Arabic}[^A-Za-z]+$/u);
});

test("Android requests only the permissions that it uses, with its libraries merged", async () => {
  const manifests = [await readAppManifest(), ...(await readLibraryManifests())];
  const elements = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const removedNames = elements.filter(({ $ }) => $["tools:node"] === "remove").map(getName);

  const actual = new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));

  assert.deepEqual(actual, new Set(ANDROID_PERMISSIONS));
});

test("Android keeps app data out of backups and device transfers", async () => {
  const attributes = Manifest.getMainApplicationOrThrow(await readAppManifest()).$;
  const rulesPath = `${ANDROID_ROOT}/res/${attributes["android:dataExtractionRules"].slice(1)}.xml`;
  const rules = await configPlugins.XML.parseXMLAsync(readOutput(rulesPath));
  const expected = ["root", "file", "database", "sharedpref", "external"];

  assert.equal(attributes["android:allowBackup"], "false");
  for (const section of ["cloud-backup", "device-transfer"]) {
    const actual = rules["data-extraction-rules"][section][0].exclude.map(({ $ }) => $.domain);
    assert.deepEqual(actual, expected);
  }
});
