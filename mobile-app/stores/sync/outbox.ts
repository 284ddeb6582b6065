import { getNextTimestamp } from "@leeway/contract/sync";
import * as z from "zod";
import type { RecordSyncStatus } from "@/domain/sync/record-sync-status";
import type { ReadableStore } from "@/stores/readable-store";
import type { StorageScope } from "@/stores/storage/storage-scope";

export const OUTBOX_NAME = "outbox";

const outboxEntrySchema = z.object({
  /** The time of the write, which is also its id and its sort key. */
  id: z.string(),
  /** The record's own path, such as /trips/<id>. */
  recordPath: z.string(),
  /** Names the record to the user if the server refuses the write. */
  label: z.string(),
  method: z.enum(["POST", "PUT", "PATCH", "DELETE"]),
  path: z.string(),
  body: z.record(z.string(), z.unknown()).optional(),
  refusalMessage: z.string().optional(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type OutboxWrite = Omit<OutboxEntry, "id" | "refusalMessage">;
export type OutboxState = ReadonlyMap<string, OutboxEntry>;

export interface Outbox extends ReadableStore<OutboxState> {
  /** A PUT or a DELETE supersedes the queued writes to its record. */
  add(writes: readonly OutboxWrite[]): void;
  /** Oldest first. */
  listEntries(): OutboxEntry[];
  remove(id: string): void;
  /** Sets the server's message on a refused write, or clears it so that the write is sent again. */
  setRefusal(id: string, refusalMessage: string | undefined): void;
  removeRecordEntries(recordPath: string): void;
}

export function getRecordSyncStatus(outbox: OutboxState, recordPath: string): RecordSyncStatus {
  const entries = [...outbox.values()].filter((entry) => entry.recordPath === recordPath);
  if (entries.length === 0) return "synced";
  return entries.some((entry) => entry.refusalMessage) ? "refused" : "pending";
}

export function listRefusedEntries(outbox: OutboxState): OutboxEntry[] {
  return [...outbox.values()].filter((entry) => entry.refusalMessage);
}

export function createOutbox(userStorage: StorageScope): Outbox {
  const entries = userStorage.createCollection(OUTBOX_NAME, outboxEntrySchema);
  let lastId: string | undefined;

  function listEntries(): OutboxEntry[] {
    return [...entries.getState().values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  function addWrites(writes: readonly OutboxWrite[]): void {
    const supersededPaths = new Set(
      writes.filter(({ method }) => method === "PUT" || method === "DELETE").map((write) => write.recordPath),
    );
    entries.removeWhere(({ recordPath }) => supersededPaths.has(recordPath));
    const updatedEntries = new Map(entries.getState());
    for (const write of writes) {
      lastId = getNextTimestamp(lastId);
      updatedEntries.set(lastId, { ...write, id: lastId });
    }
    entries.replaceAll(updatedEntries);
  }

  userStorage.subscribe(() => {
    lastId = listEntries().at(-1)?.id;
  });

  return {
    ...entries,
    listEntries,
    add: addWrites,
    removeRecordEntries: (recordPath) => entries.removeWhere((entry) => entry.recordPath === recordPath),
    setRefusal(id, refusalMessage) {
      const entry = entries.getState().get(id);
      if (entry) entries.put(id, { ...entry, refusalMessage });
    },
  };
}
