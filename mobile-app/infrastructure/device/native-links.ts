import { Linking, Platform } from "react-native";
import type { Links } from "@/domain/ports/links";
import { createUrlLinks } from "@/infrastructure/device/url-links";

export function createNativeLinks(): Links {
  return createUrlLinks({
    platform: Platform.OS,
    openUrl: async (url) => Linking.openURL(url),
    openSettings: async () => Linking.openSettings(),
  });
}
