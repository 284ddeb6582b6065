import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins.js";

const SCAN_PERMISSION = "android.permission.BLUETOOTH_SCAN";

/**
 * Lets Android 12 and later scan without the location permission. react-native-ble-plx's own `neverForLocation`
 * option also caps the location permissions at API 30, which breaks the map.
 */
const withBluetoothNeverForLocation: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const permissions = mod.modResults.manifest["uses-permission"] ?? [];
    const attributes = { "android:name": SCAN_PERMISSION, "android:usesPermissionFlags": "neverForLocation" };
    mod.modResults.manifest["uses-permission"] = [
      ...permissions.filter((permission) => permission.$["android:name"] !== SCAN_PERMISSION),
      { $: attributes },
    ];
    return mod;
  });

export default withBluetoothNeverForLocation;
