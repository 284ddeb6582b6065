import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createStores } from "@/composition/create-stores";
import type { Services } from "@/composition/services";
import { createModuleLink } from "@/domain/module/module-link";
import { createHttpApiClient } from "@/infrastructure/api/http-api-client";
import { createBlePlxGattClient } from "@/infrastructure/ble/ble-plx-gatt-client";
import { createPhoneServices } from "@/infrastructure/phone-services";
import { App } from "@/navigation/app";

// app.config.ts refuses a store build without this variable.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000";

const gattClient = createBlePlxGattClient({
  isModulePaired: (): boolean => stores.pairings.getState().activeOutboard !== null,
});
const services: Services = {
  ...createPhoneServices(),
  apiClient: createHttpApiClient(API_URL, fetch),
  moduleLink: createModuleLink(gattClient),
};
const stores = createStores(services);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, stores }));
