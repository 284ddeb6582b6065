import { sessionSchema } from "@leeway/contract/auth";
import type { Stores } from "@/composition/create-stores";
import type { Services } from "@/composition/services";
import { createHttpApiClient } from "@/infrastructure/api/http-api-client";
import { navigationRef } from "@/navigation/navigation-ref";
import { listOutboards } from "@/stores/product-store";
import type { FakeDevice } from "../fakes/device/fake-device";
import type { FakeSystem } from "../fakes/fake-system";
import { SIMULATED_MODULES } from "../fakes/module-simulator/module-simulator";
import { DEMO_OUTBOARD } from "../seed/demo-owner";
import type { SimulatedOutboard } from "./simulated-outboard";

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000";
export const CRUISE_THROTTLE_PCT = 42;

export const controlClient = createHttpApiClient(
  process.env.EXPO_PUBLIC_CONTROL_URL ?? "http://localhost:3001",
  (url, init) => fetch(url, init),
);

/** The running app and its stand-ins, for the control panel and for browser automation. */
export interface Preview extends SimulatedOutboard {
  services: Services;
  stores: Stores;
  navigationRef: typeof navigationRef;
  /** Null on a phone, which keeps its real adapters. */
  phone: { device: FakeDevice; system: FakeSystem } | null;
  signInAsDemoOwner(): Promise<void>;
  pairDemoOutboard(): Promise<void>;
}

export function createPreview(
  parts: Pick<Preview, "services" | "stores" | "boat" | "simulator" | "phone">,
): Preview {
  const { session, sync, products, pairings, connection } = parts.stores;
  return {
    ...parts,
    navigationRef,
    async signInAsDemoOwner() {
      const { body } = await controlClient.send({ method: "POST", path: "/demo-session" });
      await session.start(sessionSchema.parse(body));
      await sync.synchronize();
    },
    async pairDemoOutboard() {
      if (pairings.getState().activeOutboard) return;
      const outboard =
        listOutboards(products.getState())[0] ?? products.add(DEMO_OUTBOARD.model, DEMO_OUTBOARD.serial);
      const [module] = SIMULATED_MODULES;
      await connection.pair(outboard.id, module, module.code);
    },
  };
}
