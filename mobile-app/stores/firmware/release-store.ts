import { firmwareReleaseSchema } from "@leeway/contract/firmware";
import * as z from "zod";
import { createEmitter } from "@/domain/emitter";
import { type FirmwareUpdate, listAvailableUpdates } from "@/domain/firmware/available-updates";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { CoreStores } from "@/stores/core-stores";
import type { ReadableStore } from "@/stores/readable-store";

const releaseListSchema = z.object({ releases: z.array(firmwareReleaseSchema), checkedAtMs: z.number() });
export type ReleaseList = z.infer<typeof releaseListSchema>;

/** The latest releases by outboard model. They are stored, so that an update can be installed offline. */
export interface ReleaseStore extends ReadableStore<ReadonlyMap<string, ReleaseList>> {
  /** Rejects with `RequestError`. */
  refresh(model: string): Promise<ReleaseList>;
  listUpdates(productId: string): FirmwareUpdate[];
  onRefresh(listener: Listener<void>): Unsubscribe;
}

export function createReleaseStore({ userStorage, session, products }: CoreStores): ReleaseStore {
  const lists = userStorage.createCollection("firmware-releases", releaseListSchema);
  const refreshEvents = createEmitter();

  return {
    ...lists,
    onRefresh: refreshEvents.subscribe,
    async refresh(model) {
      const path = `/firmware/latest?model=${encodeURIComponent(model)}`;
      const releases = await session.api.get(path, releaseListSchema.shape.releases);
      const list = { releases, checkedAtMs: Date.now() };
      lists.put(model, list);
      refreshEvents.emit();
      return list;
    },
    listUpdates(productId) {
      const product = products.getState().get(productId);
      return product
        ? listAvailableUpdates(product, lists.getState().get(product.model)?.releases ?? [])
        : [];
    },
  };
}
