import type { Ports } from "@/domain/ports/ports";
import { createNativeDeviceServices } from "@/infrastructure/device/native-device-services";
import { NativeMapView } from "@/infrastructure/map/native-map-view";
import { createAsyncKeyValueStorage } from "@/infrastructure/storage/async-key-value-storage";
import { createSecureSecretStorage } from "@/infrastructure/storage/secure-secret-storage";
import { createForegroundMonitor } from "@/infrastructure/system/foreground-monitor";
import { createNetworkMonitor } from "@/infrastructure/system/network-monitor";
import { readRegionSettings } from "@/infrastructure/system/region-settings";

/** The adapters for the phone itself. An entry point adds the API and the module link. */
export function createPhoneServices(): Omit<Ports, "apiClient" | "moduleLink"> & {
  MapView: typeof NativeMapView;
} {
  return {
    ...createNativeDeviceServices(),
    storage: createAsyncKeyValueStorage(),
    secrets: createSecureSecretStorage(),
    network: createNetworkMonitor(),
    foreground: createForegroundMonitor(),
    region: readRegionSettings(),
    MapView: NativeMapView,
  };
}
