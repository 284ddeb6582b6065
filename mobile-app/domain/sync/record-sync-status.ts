export type RecordSyncStatus = "synced" | "pending" | "refused";
