import type { Ports } from "@/domain/ports/ports";
import { type AidStores, createAidStores } from "@/stores/aids/aid-stores";
import { type ChecklistStores, createChecklistStores } from "@/stores/checklists/checklist-stores";
import { type CoreStores, createCoreStores } from "@/stores/core-stores";
import { createFirmwareStores, type FirmwareStores } from "@/stores/firmware/firmware-stores";
import { createLearnStores, type LearnStores } from "@/stores/learn/learn-stores";
import { createOutingStores, type OutingStores } from "@/stores/outings/outing-stores";
import { createOwnerStores, type OwnerStores } from "@/stores/owner/owner-stores";
import { PHONE_NAMESPACE } from "@/stores/storage/namespaces";
import { createTripStores, type TripStores } from "@/stores/trips/trip-stores";

export interface Stores
  extends CoreStores,
    AidStores,
    ChecklistStores,
    LearnStores,
    FirmwareStores,
    OwnerStores,
    TripStores,
    OutingStores {
  /** Settles once the stored state is loaded. It waits for no network call. */
  hydration: Promise<void>;
}

async function hydrateStores({ phoneStorage, session, location, sync }: CoreStores): Promise<void> {
  await Promise.all([phoneStorage.open(PHONE_NAMESPACE), location.refreshPermission()]);
  await session.restore();
  void sync.synchronize();
}

/** Call at module scope: the background location task runs with no view mounted. */
export function createStores(ports: Ports): Stores {
  const core = createCoreStores(ports);
  const aidStores = createAidStores(core);
  const tripStores = createTripStores(ports, { ...core, ...aidStores });
  const stores = {
    ...core,
    ...aidStores,
    ...tripStores,
    ...createOutingStores(ports, { ...core, ...tripStores }),
    ...createChecklistStores(ports, core),
    ...createLearnStores(ports, core),
    ...createFirmwareStores(ports, core),
    ...createOwnerStores(ports, core),
  };

  const hydration = hydrateStores(core);
  ports.location.setBackgroundHandler(async (positions) => {
    await hydration;
    await stores.tracking.handleBackgroundPositions(positions);
  });
  return { ...stores, hydration };
}
