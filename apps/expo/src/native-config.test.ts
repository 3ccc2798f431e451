import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { palette } from "~/styles";

const APP_ROOT = path.dirname(__dirname);
const MAPS_KEY = "com.google.android.geo.API_KEY";

/** What `expo prebuild` would write into the native projects. */
function introspect(settings: Record<string, string>) {
  const printed = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type=introspect", "--json"],
    {
      cwd: APP_ROOT,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...settings,
      },
    },
  );
  const config = JSON.parse(printed.toString());
  const { ios, android } = config._internal.modResults;
  const [application] = android.manifest.manifest.application;
  const metaData = Object.fromEntries(
    application["meta-data"].map(({ $ }) => [
      $["android:name"],
      $["android:value"] ?? $["android:resource"],
    ]),
  );
  return { config, ios, android, application, metaData };
}

const bare = introspect({
  APP_SERVER_URL: "",
  GOOGLE_MAPS_IOS_KEY: "",
  GOOGLE_MAPS_ANDROID_KEY: "",
});
const full = introspect({
  APP_SERVER_URL: "https://field.example.test/",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
});

test("the app is told of a Maps key exactly when the native project has one", () => {
  expect([bare.metaData[MAPS_KEY], bare.ios.infoPlist.GMSApiKey]).toEqual([
    undefined,
    undefined,
  ]);
  expect(bare.config.extra.hasGoogleMapsKey).toEqual({
    ios: false,
    android: false,
  });
  expect([full.metaData[MAPS_KEY], full.ios.infoPlist.GMSApiKey]).toEqual([
    "android-key",
    "ios-key",
  ]);
  expect(full.config.extra.hasGoogleMapsKey).toEqual({
    ios: true,
    android: true,
  });
});

test("a release build can reach a server on the room's Wi-Fi", () => {
  expect(bare.application.$["android:usesCleartextTraffic"]).toBe("true");
  expect(bare.ios.infoPlist).toMatchObject({
    NSLocalNetworkUsageDescription: expect.stringContaining("Wi-Fi"),
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        "192.168.0.0/16": { NSExceptionAllowsInsecureHTTPLoads: true },
      },
    },
  });
});

test("every reason that iOS gives for a permission has its Spanish", () => {
  const reasons = Object.keys(bare.ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  expect(reasons.sort()).toEqual(
    Object.keys(bare.config.locales.es.ios).sort(),
  );
});

test("the app starts on its own color, and has every icon", () => {
  const { icon, android } = bare.config;
  const { foregroundImage, monochromeImage, backgroundColor } =
    android.adaptiveIcon;
  expect(
    [icon, foregroundImage, monochromeImage].filter(
      (file) => !existsSync(path.join(APP_ROOT, file)),
    ),
  ).toEqual([]);
  expect(backgroundColor).toBe(palette.page);
  expect(bare.android.colors.resources.color).toContainEqual({
    $: { name: "splashscreen_background" },
    _: palette.page,
  });
  expect(bare.ios.infoPlist.UILaunchStoryboardName).toBe("SplashScreen");
  expect(
    bare.metaData["expo.modules.notifications.default_notification_icon"],
  ).toBe("@drawable/notification_icon");
});

test("invite links open the app, and Android keeps voters out of its backups", () => {
  expect(full.config.extra.defaultServer).toBe("https://field.example.test");
  expect(
    full.ios.entitlements["com.apple.developer.associated-domains"],
  ).toEqual(["applinks:field.example.test"]);
  expect(JSON.stringify(full.application.activity)).toContain(
    '"android:host":"field.example.test"',
  );
  expect(full.application.$["android:allowBackup"]).toBe("false");
});
