const blockedPermissions = require("./plugins/blockedPermissions");
const { appName } = require("./src/i18n/ar/common.json");
const { permissions: permissionText, widget: widgetText } = require("./src/i18n/nativeText.json");

const BACKGROUND_COLOR = "#020406";
const ACCENT_COLOR = "#17CBE8";
const APPLICATION_ID = "app.lammah";
const CHAT_EXPORT_TYPES = [
  "text/*",
  "application/zip",
  "application/json",
  "application/octet-stream",
];

const ANDROID_WIDGET = {
  name: "DraftCheckWidget",
  label: widgetText.title,
  description: widgetText.description,
  previewImage: "./assets/widget-preview.png",
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellWidth: 2,
  targetCellHeight: 2,
};
const WIDGET_FONT = "./targets/widget/IBMPlexSansArabic_700Bold.ttf";

module.exports = {
  name: "Lammah",
  slug: "lammah",
  scheme: "lammah",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: "./assets/icon.png",
  locales: { ar: "./assets/locales/ar.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    infoPlist: {
      CFBundleDevelopmentRegion: "ar",
      // The share sheet's Save Image action needs it.
      NSPhotoLibraryAddUsageDescription: permissionText.addPhotos,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    [
      "expo-image-picker",
      {
        photosPermission: permissionText.readPhotos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: permissionText.faceId }],
    ["expo-localization", { supportsRTL: true, forcesRTL: true, supportedLocales: ["ar"] }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ACCENT_COLOR, defaultChannel: "follow-ups" },
    ],
    ["expo-secure-store", { configureAndroidBackup: false }],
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
    "@bacons/apple-targets",
    ["react-native-android-widget", { widgets: [ANDROID_WIDGET], fonts: [WIDGET_FONT] }],
    "./plugins/withAndroidAccentColor",
    "./plugins/withDataExtractionRules",
    ["./plugins/withShareExtensionName", { displayName: appName }],
  ],
};
