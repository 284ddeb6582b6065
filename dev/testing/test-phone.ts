import { createStores } from "@/composition/create-stores";
import { createModuleLink } from "@/domain/module/module-link";
import type { Ports } from "@/domain/ports/ports";
import { createHttpApiClient } from "@/infrastructure/api/http-api-client";
import { createFakeDevice } from "../fakes/device/fake-device";
import { createFakeSystem } from "../fakes/fake-system";
import { createFakeSecretStorage, createMemoryStorage } from "../fakes/memory-storage";
import { createModuleSimulator, SIMULATED_MODULES } from "../fakes/module-simulator/module-simulator";
import { createSimulatedBoat } from "../simulation/boat";
import { createTestServer, OWNER_EMAIL } from "./test-server";

function createOutboard() {
  const boat = createSimulatedBoat();
  return { boat, simulator: createModuleSimulator({ readFrame: () => ({ ...boat.readFrame() }) }) };
}

/**
 * The app's stores on stand-ins, without a user interface. The boat moves only when a test calls `boat.step`.
 * `ports` replaces single ports.
 */
export async function launchPhone({
  server = createTestServer(),
  outboard = createOutboard(),
  storedEntries = new Map<string, string>(),
  fileContents = new Map<string, Uint8Array>(),
  permissions = {} as Record<string, "undetermined" | "granted" | "denied">,
  isOnline = true,
  ports: replacedPorts = {} as Partial<Ports>,
} = {}) {
  const { boat, simulator } = outboard;
  let isRunning = true;
  const system = createFakeSystem(server.fetch);
  const device = createFakeDevice({ fetch: system.fetch, fileContents });
  const storage = createMemoryStorage(storedEntries);
  system.setOnline(isOnline);
  for (const [name, status] of Object.entries(permissions))
    device.permissions[name as keyof typeof device.permissions].setStatus(status);

  // A killed app's timers keep running in a test, so it must lose its access to the shared module.
  const { gattClient } = simulator;
  const moduleLink = createModuleLink({
    ...gattClient,
    connect: (...parameters) => (isRunning ? gattClient.connect(...parameters) : new Promise(() => {})),
    disconnect: async () => (isRunning ? gattClient.disconnect() : undefined),
  });
  const ports: Ports = {
    ...device.services,
    storage,
    moduleLink,
    secrets: createFakeSecretStorage(storage),
    network: system.network,
    foreground: system.foreground,
    region: { units: "metric", uses24HourClock: true },
    apiClient: createHttpApiClient("http://localhost:3000", system.fetch),
    ...replacedPorts,
  };
  const stores = createStores(ports);
  await stores.hydration;

  return {
    server,
    boat,
    simulator,
    system,
    device,
    storage,
    ports,
    stores,

    /** Signs in without a code, and waits for the first synchronization. */
    async signIn(email = OWNER_EMAIL) {
      await stores.session.start(await server.createSession(email));
      await stores.sync.synchronize();
    },

    /** Adds an outboard that is already paired. Its first frame arrives 1.1 s later. */
    async addPairedOutboard({
      model = "Leeway 11",
      serial = "LW11A4F2A7",
      module = SIMULATED_MODULES[0],
    } = {}) {
      const { id } = stores.products.add(model, serial);
      const info = { moduleId: module.moduleId, ...simulator.getVersions(module) };
      await stores.pairings.add(id, { name: module.name, credentials: simulator.addPairing(module), info });
      return stores.products.getState().get(id);
    },

    setInBackground(isInBackground: boolean) {
      device.setInBackground(isInBackground);
      system.setForeground(!isInBackground);
    },

    /** Kills the app and launches it again with what it had stored. Use the returned phone from then on. */
    async restart({ isOnline = system.isOnline() } = {}) {
      await stores.writeQueue.flush();
      const persistentState = {
        storedEntries: new Map(storage.entries),
        fileContents: new Map(device.fileContents),
      };
      isRunning = false;
      system.setOnline(false);
      await gattClient.disconnect();
      const statuses = Object.entries(device.permissions).map(([name, permission]) => [
        name,
        permission.getStatus(),
      ]);
      return launchPhone({
        server,
        outboard,
        isOnline,
        ports: replacedPorts,
        permissions: Object.fromEntries(statuses),
        ...persistentState,
      });
    },
  };
}

export async function launchSignedInPhone(options?: Parameters<typeof launchPhone>[0]) {
  const phone = await launchPhone(options);
  await phone.signIn();
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof launchPhone>>;
