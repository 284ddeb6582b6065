import { registerRootComponent } from "expo";
import { createStores } from "@/composition/create-stores";
import type { Services } from "@/composition/services";
import { createModuleLink } from "@/domain/module/module-link";
import { createHttpApiClient } from "@/infrastructure/api/http-api-client";
import { createPhoneServices } from "@/infrastructure/phone-services";
import { API_URL, createPreview } from "./preview";
import { PreviewFrame } from "./preview-frame";
import { startSimulatedOutboard } from "./simulated-outboard";

/** Keeps the phone's real adapters and hands in only the module simulator. */
export function startOnPhone(): void {
  const phoneServices = createPhoneServices();
  const outboard = startSimulatedOutboard(phoneServices.storage);
  const services: Services = {
    ...phoneServices,
    apiClient: createHttpApiClient(API_URL, fetch),
    moduleLink: createModuleLink(outboard.simulator.gattClient),
  };
  const preview = createPreview({ ...outboard, services, stores: createStores(services), phone: null });
  registerRootComponent(() => <PreviewFrame preview={preview} />);
}
