import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import type { RecordSyncStatus } from "@/domain/sync/record-sync-status";
import { getRecordSyncStatus } from "@/stores/sync/outbox";

/** A guest's records have no account to reach, so they are never shown as pending. */
export function useSyncStatus(recordPath: string): RecordSyncStatus {
  const { session, sync } = useStores();
  const isGuest = useStore(session, ({ status }) => status === "guest");
  return useStore(sync.outbox, (outbox) => (isGuest ? "synced" : getRecordSyncStatus(outbox, recordPath)));
}
