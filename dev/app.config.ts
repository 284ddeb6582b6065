import type { ExpoConfig } from "expo/config";

// Serves the dev entry to a browser and to the development build, which has its own native configuration.
const config: ExpoConfig = {
  name: "Leeway",
  slug: "leeway",
  scheme: "leeway",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY) },
};

export default config;
