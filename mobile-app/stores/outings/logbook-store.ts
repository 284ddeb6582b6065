import { type Outing, outingCollection, outingSchema } from "@leeway/contract/outings";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";
import type { ReadableStore } from "@/stores/readable-store";
import type { SyncDependencies } from "@/stores/sync/replica";
import { createSyncedCollection } from "@/stores/sync/synced-collection";

export type OutingsById = ReadonlyMap<string, Outing>;

/** The finished outings. */
export interface LogbookStore extends ReadableStore<OutingsById> {
  /** Outings that ended while the logbook was full. Each deletion lets one in. */
  overflow: ReadableStore<OutingsById>;
  add(outing: Outing): void;
  remove(id: string): void;
  getRecordPath(id: string): string;
}

export function createLogbookStore(
  dependencies: SyncDependencies,
  getFormatter: () => Formatter,
): LogbookStore {
  const outings = createSyncedCollection(dependencies, outingCollection, ({ startedAt }) =>
    t("logbook.entry.name", { date: getFormatter().formatDate(startedAt) }),
  );
  const overflow = dependencies.userStorage.createCollection("overflow-outings", outingSchema);
  const hasRoom = (): boolean => outings.getState().size < outingCollection.maxCount;

  function moveOverflowToLogbook(): void {
    for (const outing of overflow.getState().values()) {
      if (!hasRoom()) return;
      outings.save(outing);
      overflow.remove(outing.id);
    }
  }

  return {
    ...outings,
    overflow,
    add(outing) {
      moveOverflowToLogbook();
      if (hasRoom()) outings.save(outing);
      else overflow.put(outing.id, outing);
    },
    remove(id) {
      outings.remove(id);
      moveOverflowToLogbook();
    },
  };
}
