import type { QueryClient } from "@tanstack/react-query";
import type { Ports } from "@/domain/ports/ports";
import { type AccountStore, createAccountStore } from "@/stores/account-store";
import { createLocationStore, type LocationStore } from "@/stores/location-store";
import { type AlarmStore, createAlarmStore } from "@/stores/outboard/alarm-store";
import { type ConnectionStore, createConnectionStore } from "@/stores/outboard/connection-store";
import { createPairingSecrets } from "@/stores/outboard/pairing-secrets";
import { createPairingStore, type PairingStore } from "@/stores/outboard/pairing-store";
import { createTelemetryStore, type TelemetryStore } from "@/stores/outboard/telemetry-store";
import { createProductStore, type ProductStore } from "@/stores/product-store";
import { createQueryClient } from "@/stores/query-client";
import { createSessionStore, type SessionStore } from "@/stores/session/session-store";
import { createStorageScope, type StorageScope } from "@/stores/storage/storage-scope";
import { createWriteQueue, type WriteQueue } from "@/stores/storage/write-queue";
import { createSyncEngine, type SyncEngine } from "@/stores/sync/sync-engine";
import { createSystemStatusStore, type SystemStatusStore } from "@/stores/system-status-store";
import { createThemeStore, type ThemeStore } from "@/stores/theme-store";

/** The stores that the feature stores build on. */
export interface CoreStores {
  systemStatus: SystemStatusStore;
  writeQueue: WriteQueue;
  /** For what belongs to the phone, whoever is signed in. */
  phoneStorage: StorageScope;
  /** For what belongs to the signed-in user or the guest. */
  userStorage: StorageScope;
  session: SessionStore;
  sync: SyncEngine;
  queryClient: QueryClient;
  theme: ThemeStore;
  account: AccountStore;
  products: ProductStore;
  location: LocationStore;
  pairings: PairingStore;
  connection: ConnectionStore;
  telemetry: TelemetryStore;
  alarms: AlarmStore;
}

export function createCoreStores(ports: Ports): CoreStores {
  const systemStatus = createSystemStatusStore(ports);
  const writeQueue = createWriteQueue(ports.storage);
  const phoneStorage = createStorageScope(writeQueue);
  const userStorage = createStorageScope(writeQueue);
  const session = createSessionStore(ports, { writeQueue, phoneStorage, userStorage, systemStatus });
  const sync = createSyncEngine({ session, userStorage, systemStatus });
  const products = createProductStore({ userStorage, sync }, ports.createId);
  const pairings = createPairingStore(
    createPairingSecrets(ports.secrets, phoneStorage),
    userStorage,
    products,
  );
  const connection = createConnectionStore(ports.moduleLink, { pairings, products, systemStatus });
  systemStatus.onForeground(writeQueue.flush);

  return {
    systemStatus,
    writeQueue,
    phoneStorage,
    userStorage,
    session,
    sync,
    products,
    pairings,
    connection,
    queryClient: createQueryClient(userStorage, systemStatus),
    theme: createThemeStore(phoneStorage),
    account: createAccountStore({ userStorage, sync, session }, ports.region.units),
    location: createLocationStore(ports.location, systemStatus),
    telemetry: createTelemetryStore({ userStorage, products, pairings, connection }),
    alarms: createAlarmStore(ports, { userStorage, products, pairings, connection, systemStatus }),
  };
}
