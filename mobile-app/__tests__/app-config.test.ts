import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import createConfig from "@/app.config";

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const STORE_ENVIRONMENT = {
  LEEWAY_STORE_BUILD: "1",
  EXPO_PUBLIC_API_URL: "https://api.leeway.example/",
  GOOGLE_MAPS_ANDROID_API_KEY: "maps-key",
};

type ManifestElement = { $: Record<string, string> };

function runExpoCommand(...commandArguments: string[]) {
  const output = execFileSync("npx", ["--no", "--", ...commandArguments, "--json"], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...STORE_ENVIRONMENT,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
    },
    encoding: "utf8",
  });
  return JSON.parse(output);
}

/** The permissions in the manifests of all autolinked libraries, which Gradle merges into the app's. */
function readLibraryPermissions(): string[] {
  const expoModules = runExpoCommand("expo-modules-autolinking", "search", "--platform", "android");
  const { dependencies } = runExpoCommand(
    "expo-modules-autolinking",
    "react-native-config",
    "--platform",
    "android",
  );
  const libraries = Object.values<{ path?: string; root: string }>({ ...expoModules, ...dependencies });
  return libraries
    .map((library) => path.join(library.path ?? library.root, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

function findElement(elements: ManifestElement[], name: string) {
  return elements.find((element) => element.$["android:name"] === name)?.$;
}

describe("the native projects of a store build", () => {
  const { ios, android } = runExpoCommand("expo", "config", "--type", "introspect")._internal.modResults;
  const { manifest } = android.manifest;
  const permissions: ManifestElement[] = [
    ...manifest["uses-permission"],
    ...manifest["uses-permission-sdk-23"],
  ];

  it("explains exactly the iOS permissions in use", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(usageKeys.map((key) => [key, ios.infoPlist[key]]))).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining("Leeway"),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining("Leeway"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("Leeway"),
      NSMotionUsageDescription: expect.stringContaining("Leeway"),
      // expo-dev-launcher's build phase strips this key from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
  });

  it("runs in the iOS background only for Bluetooth and location", () => {
    expect(new Set(ios.infoPlist.UIBackgroundModes)).toEqual(new Set(["bluetooth-central", "location"]));
  });

  it("has the passkey domain as its only iOS entitlement", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.associated-domains": ["webcredentials:api.leeway.example"],
    });
  });

  it("refuses plain HTTP to the internet on iOS", () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it("has exactly the Android permissions in use once the libraries' manifests are merged", () => {
    const declaredNames = [...permissions.map(({ $ }) => $["android:name"]), ...readLibraryPermissions()];

    const mergedNames = declaredNames.filter(
      (name) => findElement(permissions, name)?.["tools:node"] !== "remove",
    );

    expect([...new Set(mergedNames)].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("declares that Bluetooth scans are not used for location", () => {
    const scanPermission = findElement(permissions, "android.permission.BLUETOOTH_SCAN");

    expect(scanPermission?.["android:usesPermissionFlags"]).toBe("neverForLocation");
  });

  it("keeps the location permissions on every Android version", () => {
    const locationPermissions = permissions.filter(({ $ }) => $["android:name"].endsWith("_LOCATION"));

    expect(locationPermissions.filter(({ $ }) => "android:maxSdkVersion" in $)).toEqual([]);
  });

  it("turns Android backup off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("passes the Maps key to Android", () => {
    const mapsKey = findElement(manifest.application[0]["meta-data"], "com.google.android.geo.API_KEY");

    expect(mapsKey?.["android:value"]).toBe("maps-key");
  });

  it("raises the AsyncStorage size cap", () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: "AsyncStorage_db_size_in_MB", value: "200" }),
    );
  });
});

describe("the build environment", () => {
  function createConfigWith(overrides: Partial<typeof STORE_ENVIRONMENT>) {
    Object.assign(process.env, STORE_ENVIRONMENT, overrides);
    return createConfig();
  }

  it.each(["", "http://api.leeway.example", "api.leeway.example", "https://"])(
    "refuses a store build with the API address '%s'",
    (apiUrl) => {
      expect(() => createConfigWith({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow("EXPO_PUBLIC_API_URL");
    },
  );

  it("refuses a store build without a Maps key", () => {
    expect(() => createConfigWith({ GOOGLE_MAPS_ANDROID_API_KEY: " " })).toThrow(
      "GOOGLE_MAPS_ANDROID_API_KEY",
    );
  });

  it("needs neither variable for any other build", () => {
    const config = createConfigWith({
      LEEWAY_STORE_BUILD: "",
      EXPO_PUBLIC_API_URL: "",
      GOOGLE_MAPS_ANDROID_API_KEY: "",
    });

    expect(config.extra).toEqual({ hasAndroidMapsKey: false });
    expect(config.ios?.associatedDomains).toBeUndefined();
  });

  it("tells the app when it has a Maps key", () => {
    expect(createConfigWith({}).extra).toEqual({ hasAndroidMapsKey: true });
  });
});
