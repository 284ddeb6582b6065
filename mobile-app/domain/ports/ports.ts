import type { ApiClient } from "@/domain/ports/api-client";
import type { DeviceServices } from "@/domain/ports/device-services";
import type { KeyValueStorage } from "@/domain/ports/key-value-storage";
import type { ModuleLink } from "@/domain/ports/module-link";
import type { SecretStorage } from "@/domain/ports/secret-storage";
import type { ForegroundMonitor, NetworkMonitor, RegionSettings } from "@/domain/ports/system-status";

/** Everything that the stores need from outside the app. */
export interface Ports extends DeviceServices {
  apiClient: ApiClient;
  moduleLink: ModuleLink;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  region: RegionSettings;
}
