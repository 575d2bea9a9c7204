const BACKGROUND_COLOR = "#020406";
const ACCENT_COLOR = "#17CBE8";
const APPLICATION_ID = "app.lammah";
const CHAT_EXPORT_TYPES = [
  "text/*",
  "application/zip",
  "application/json",
  "application/octet-stream",
];

module.exports = {
  name: "Lammah",
  slug: "lammah",
  scheme: "lammah",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  locales: { ar: "./assets/locales/ar.json" },
  ios: { bundleIdentifier: APPLICATION_ID, infoPlist: { CFBundleDevelopmentRegion: "ar" } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    ["expo-localization", { supportsRTL: true, forcesRTL: true, supportedLocales: ["ar"] }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ACCENT_COLOR, defaultChannel: "follow-ups" },
    ],
    "expo-secure-store",
    [
      "expo-sharing",
      {
        ios: { enabled: true, activationRule: { supportsFileWithMaxCount: 1 } },
        android: {
          enabled: true,
          singleShareMimeTypes: CHAT_EXPORT_TYPES,
          multipleShareMimeTypes: CHAT_EXPORT_TYPES,
        },
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
