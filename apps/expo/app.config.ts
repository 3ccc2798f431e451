import type { ExpoConfig } from "expo/config";

const { env } = process;
const APP_ID = env.APP_BUNDLE_ID ?? "org.campaignfield.app";
// Invite links to this server open the app, once it serves the association files (docs/operate/phone-app.md).
const linkHosts = env.APP_SERVER_URL?.startsWith("https:")
  ? [new URL(env.APP_SERVER_URL).hostname]
  : [];
const PAGE_COLOR = "#0E1530";
const ACCENT_COLOR = "#4A7CFF";
const PRIVATE_NETWORKS = ["10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16"];

const config: ExpoConfig = {
  name: "Campaign Field",
  slug: "campaign-field",
  scheme: "campaignfield",
  version: "0.3.0",
  // The app stays dark, but "auto" map appearance has to see the system's setting.
  userInterfaceStyle: "automatic",
  backgroundColor: PAGE_COLOR,
  icon: "./assets/icon.png",
  // The system shows these itself, so they cannot come from the catalog.
  locales: {
    es: {
      ios: {
        NSLocalNetworkUsageDescription:
          "Conéctate al servidor de tu campaña en esta red wifi.",
        NSLocationWhenInUseUsageDescription:
          "Muestra dónde estás en tu mapa de puertas.",
        NSPhotoLibraryUsageDescription: "Elige una foto para tu perfil.",
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    // For a server started with --lan.
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Reach your campaign's server on this Wi-Fi.",
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries(
          PRIVATE_NETWORKS.map((range) => [
            range,
            { NSExceptionAllowsInsecureHTTPLoads: true },
          ]),
        ),
      },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark-white.png",
      backgroundColor: PAGE_COLOR,
    },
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
    [
      "expo-router",
      { asyncRoutes: { web: true, default: false }, sitemap: false },
    ],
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
    // For --lan too. `isExposed` keeps plain HTTP to local addresses.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 240,
        backgroundColor: PAGE_COLOR,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification.png", color: ACCENT_COLOR },
    ],
    "expo-apple-authentication",
    "expo-background-task",
    "expo-localization",
    "expo-sqlite",
  ],
  extra: {
    defaultServer: env.APP_SERVER_URL && new URL(env.APP_SERVER_URL).origin,
    hasGoogleMapsKey: {
      ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
      android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
    },
  },
};

export default config;
