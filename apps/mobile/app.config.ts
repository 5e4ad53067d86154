import type { ExpoConfig } from "expo/config";

import englishTexts from "./locales/en.json";
import themes from "./src/theme/themes.json";

const IDENTIFIER = "app.twotide.mobile";
const LOCALES = ["en", "ko", "ja", "zh-Hans", "es"];
const BRAND_COLORS = themes.aquaCream.light;

// Libraries declare these for features that the app does not use. DETECT_SCREEN_CAPTURE must stay:
// expo-screen-capture registers a callback that requires it at startup.
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

const config: ExpoConfig = {
  name: "Twotide",
  slug: "twotide",
  scheme: "twotide",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./locales/${locale}.json`])),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: IDENTIFIER,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLORS.accentSoft,
    },
  },
  plugins: [
    "expo-apple-authentication",
    "expo-web-browser",
    ["expo-local-authentication", { faceIDPermission: englishTexts.ios.NSFaceIDUsageDescription }],
    ["expo-localization", { supportedLocales: LOCALES }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLORS.accent }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        // The splash screen precedes the stored theme, so its background belongs to none of them.
        backgroundColor: "#f7f7f7",
        dark: { backgroundColor: "#121212" },
      },
    ],
    ["./plugins/withAsyncStorageSize", { sizeMb: 100 }],
    "./plugins/withDataExtractionRules",
  ],
};

export default config;
