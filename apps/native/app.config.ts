import type { ExpoConfig } from "expo/config";

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? "uk.dailies.app";
const BACKGROUND_COLOR = "#090b0f";
const PRIMARY_COLOR = "#fbd041";

/** Throws, so that a build without a valid address fails instead of producing an unusable app. */
function readServerUrl(): string {
  const serverUrl = process.env.SERVER_URL ?? "";
  if (!/^https?:\/\/./.test(serverUrl)) {
    throw new Error(
      `SERVER_URL must be an HTTP or HTTPS URL, but is "${serverUrl}". See .env.example.`,
    );
  }
  return new URL(serverUrl).origin;
}

const config: ExpoConfig = {
  name: "Dailies",
  slug: "dailies",
  version: "1.0.0",
  scheme: "dailies",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: PRIMARY_COLOR,
  icon: "./assets/icon.png",
  extra: { serverUrl: readServerUrl() },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: ["CA92.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
          NSPrivacyAccessedAPITypeReasons: ["C617.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryDiskSpace",
          NSPrivacyAccessedAPITypeReasons: ["E174.1"],
        },
      ],
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    // The offline cache holds personal data, which must not be copied to cloud backups.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    // Expo's template and the native libraries declare these; the app uses none of them.
    blockedPermissions: [
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-image",
    "expo-status-bar",
    "expo-system-ui",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { backgroundColor: BACKGROUND_COLOR, image: "./assets/mark.png", imageWidth: 220 },
    ],
    [
      "expo-calendar",
      {
        calendarPermission:
          "Dailies adds your booked days to a Dailies calendar on this phone, and reads busy dates from the calendars that you choose.",
        remindersPermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Dailies uses the photos you choose for your profile and your badges.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR }],
  ],
};

export default config;
