import type { ExpoConfig } from "expo/config";

const { env } = process;
const APP_ID = env.APP_BUNDLE_ID ?? "org.campaignfield.app";
// Invite links to this server open the app, once it serves the association files (docs/operate/phone-app.md).
const linkHosts = env.APP_SERVER_URL?.startsWith("https:")
  ? [new URL(env.APP_SERVER_URL).hostname]
  : [];
const PAGE_COLOR = "#0E1530";

const config: ExpoConfig = {
  name: "Campaign Field",
  slug: "campaign-field",
  scheme: "campaignfield",
  version: "0.2.0",
  // The app stays dark, but "auto" map appearance has to see the system's setting.
  userInterfaceStyle: "automatic",
  backgroundColor: PAGE_COLOR,
  icon: "./public/icon-512.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, path: "/app/join" }],
    })),
    // Voter data on the device stays out of cloud backups.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single" },
  // Only the web build lives under /app; on phones it would be stripped from deep links.
  experiments: { baseUrl: env.EXPO_BASE_URL ?? "" },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false } }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose a photo for your profile.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Show where you are on your canvass map.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    "expo-apple-authentication",
    "expo-background-task",
    "expo-localization",
    "expo-notifications",
    "expo-sqlite",
  ],
  extra: {
    defaultServer: env.APP_SERVER_URL && new URL(env.APP_SERVER_URL).origin,
    hasGoogleMapsOnIos: Boolean(env.GOOGLE_MAPS_IOS_KEY),
  },
};

export default config;
