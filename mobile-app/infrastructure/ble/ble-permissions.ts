// biome-ignore lint/correctness/useReactNativePlatformComponents: PermissionsAndroid is used only when Platform.OS is android.
import { type Permission, PermissionsAndroid, Platform } from "react-native";

// Android's adapter state never reports a missing permission. iOS asks when the manager is constructed.

const ANDROID_12_API_LEVEL = 31;

export type BleActivity = "scan" | "connect";

function getRequiredPermissions(activity: BleActivity): Permission[] {
  if (Platform.OS !== "android") return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (Platform.Version < ANDROID_12_API_LEVEL) return activity === "scan" ? [ACCESS_FINE_LOCATION] : [];
  // A scan result reads the device name, which needs BLUETOOTH_CONNECT.
  return activity === "scan" ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [BLUETOOTH_CONNECT];
}

export async function hasPermissions(activity: BleActivity): Promise<boolean> {
  const grants = getRequiredPermissions(activity).map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(grants)).every(Boolean);
}

export async function requestPermissions(): Promise<void> {
  if (await hasPermissions("scan")) return;
  await PermissionsAndroid.requestMultiple(getRequiredPermissions("scan"));
}
