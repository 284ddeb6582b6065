import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.leewaymarine.app";
const ICON_BACKGROUND_COLOR = "#0B1418";
const MOTION_USAGE_TEXT =
  "Leeway uses the motion sensors to keep the compass steady when your phone is tilted.";

/** Libraries add these to the merged manifest for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badges, from expo-notifications' ShortcutBadger dependency.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

interface BuildSettings {
  /** Null unless the API address is HTTPS, which passkeys require. */
  httpsApiHost: string | null;
  androidMapsKey: string | undefined;
}

function readBuildSettings(): BuildSettings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  const parsedUrl = URL.canParse(apiUrl) ? new URL(apiUrl) : null;
  const httpsApiHost = parsedUrl?.protocol === "https:" ? parsedUrl.hostname : null;
  const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim() || undefined;

  if (process.env.LEEWAY_STORE_BUILD === "1") {
    if (!httpsApiHost)
      throw new Error(`A store build needs an https:// EXPO_PUBLIC_API_URL, but it is "${apiUrl}".`);
    if (!androidMapsKey) throw new Error("A store build needs GOOGLE_MAPS_ANDROID_API_KEY.");
  }
  return { httpsApiHost, androidMapsKey };
}

export default function createConfig(): ExpoConfig {
  const { httpsApiHost, androidMapsKey } = readBuildSettings();

  return {
    name: "Leeway",
    slug: "leeway",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    // The root view shows between the splash and the first screen, and must not flash white at night.
    backgroundColor: "#000000",
    experiments: { reactCompiler: true },
    extra: { hasAndroidMapsKey: androidMapsKey !== undefined },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: "1",
      associatedDomains: httpsApiHost ? [`webcredentials:${httpsApiHost}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      // expo-task-manager schedules persisted jobs, and crashes on the first background position without this.
      permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      "./plugins/with-unused-ios-capabilities-removed.ts",
      "./plugins/with-bluetooth-never-for-location.ts",
      ["./plugins/with-async-storage-size.ts", { sizeMB: 200 }],
      [
        "react-native-ble-plx",
        {
          modes: ["central"],
          bluetoothAlwaysPermission:
            "Leeway connects to your outboard to show its battery, range and alarms, and to update its firmware.",
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Leeway uses your position to show your range on the map, record your outings, and find weather and dealers nearby.",
          locationAlwaysAndWhenInUsePermission:
            "With Track in background on, Leeway keeps recording your route and warns you when it is time to turn back.",
          locationAlwaysPermission: false,
          motionUsagePermission: MOTION_USAGE_TEXT,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: "./assets/notification-icon.png",
        },
      ],
      ["expo-sensors", { motionPermission: MOTION_USAGE_TEXT }],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#09693B" }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: "#000000" },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey: androidMapsKey }],
    ],
  };
}
