const { readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");

const { withFinalizedMod } = require("expo/config-plugins");

const DISPLAY_NAME_VALUE = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** The expo-sharing plugin has no option for its display name, which is "expo-sharing-extension". */
module.exports = (config, { displayName }) =>
  withFinalizedMod(config, [
    "ios",
    async (iosConfig) => {
      const { platformProjectRoot } = iosConfig.modRequest;
      const filePath = path.join(platformProjectRoot, "expo-sharing-extension/Info.plist");
      const plist = await readFile(filePath, "utf8");
      await writeFile(filePath, plist.replace(DISPLAY_NAME_VALUE, displayName));
      return iosConfig;
    },
  ]);
