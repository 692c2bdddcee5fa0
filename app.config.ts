import type { ExpoConfig } from "expo/config"

const BRAND_BACKGROUND_COLOR = "#0E1A4B"
const BRAND_ACCENT_COLOR = "#2447D0"
const APPLICATION_ID = "com.foldwell.app"

const { API_BASE_URL, EXPO_PROJECT_ID, GOOGLE_SERVICES_FILE } = process.env

const config: ExpoConfig = {
  name: "Foldwell",
  slug: "foldwell",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The offline cache holds unpublished research data.
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
    },
    // Libraries and the project template declare these. The system pickers need no permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-font",
    [
      "expo-image-picker",
      {
        photosPermission: "Foldwell reads only the screenshot that you choose for your feedback.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "zh-Hans"] }],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: BRAND_ACCENT_COLOR,
        defaultChannel: "default",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    ],
  ],
  extra: {
    apiBaseUrl: API_BASE_URL,
    // expo-notifications reads the project id from here to issue push tokens.
    ...(EXPO_PROJECT_ID && { eas: { projectId: EXPO_PROJECT_ID } }),
  },
}

export default config
