import { registerRootComponent } from "expo";
import { createStores } from "@/composition/create-stores";
import type { Services } from "@/composition/services";
import { createModuleLink } from "@/domain/module/module-link";
import { createHttpApiClient } from "@/infrastructure/api/http-api-client";
import { createNativePasskeys } from "@/infrastructure/device/native-passkeys";
import { createAsyncKeyValueStorage } from "@/infrastructure/storage/async-key-value-storage";
import { readRegionSettings } from "@/infrastructure/system/region-settings";
import {
  createBrowserDocumentPicker,
  createBrowserSharing,
  loadBrowserFiles,
} from "../fakes/device/browser-services";
import { createFakeDevice, type FakeDevice } from "../fakes/device/fake-device";
import { createFakeSystem } from "../fakes/fake-system";
import { SvgMapView } from "../fakes/map/svg-map-view";
import { createFakeSecretStorage } from "../fakes/memory-storage";
import type { SimulatedBoat } from "../simulation/boat";
import { applyPageStyles } from "./page-styles";
import { API_URL, createPreview, type Preview } from "./preview";
import { PreviewFrame } from "./preview-frame";
import { startSimulatedOutboard } from "./simulated-outboard";

declare global {
  /** For end-to-end tests and screenshots. */
  var preview: Preview;
}

/** The phone is aboard: it reports the boat's position and course. */
function followBoat(device: FakeDevice, boat: SimulatedBoat): void {
  function reportMotion(): void {
    const position = boat.getPosition();
    void device.emitPosition(position);
    if (device.state.hasCompass) device.emitHeading(position.courseDeg ?? 0);
  }
  reportMotion();
  setInterval(reportMotion, 1_000);
}

export async function startInBrowser(): Promise<void> {
  const storage = createAsyncKeyValueStorage();
  const system = createFakeSystem((url, init) => fetch(url, init));
  const device = createFakeDevice({ fetch: system.fetch, ...(await loadBrowserFiles()) });
  const outboard = startSimulatedOutboard(storage);
  for (const permission of Object.values(device.permissions)) permission.setStatus("granted");
  followBoat(device, outboard.boat);

  const services: Services = {
    ...device.services,
    storage,
    secrets: createFakeSecretStorage(storage),
    network: system.network,
    foreground: system.foreground,
    region: readRegionSettings(),
    apiClient: createHttpApiClient(API_URL, system.fetch),
    moduleLink: createModuleLink(outboard.simulator.gattClient),
    passkeys: createNativePasskeys(),
    sharing: createBrowserSharing(),
    documentPicker: createBrowserDocumentPicker(),
    MapView: SvgMapView,
  };
  globalThis.preview = createPreview({
    ...outboard,
    services,
    stores: createStores(services),
    phone: { device, system },
  });
  applyPageStyles();
  registerRootComponent(() => <PreviewFrame preview={preview} />);
}
