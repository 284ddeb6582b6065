import type { ReactElement } from "react";
import { Pill } from "@/design-system";
import type { RecordSyncStatus } from "@/domain/sync/record-sync-status";
import { t } from "@/i18n";

export function SyncStatusPill({ status }: { status: RecordSyncStatus }): ReactElement | null {
  if (status === "synced") return null;
  return status === "pending" ? (
    <Pill icon="cloud-upload" label={t("sync.pending")} />
  ) : (
    <Pill icon="sync-problem" tone="danger" label={t("sync.refused")} />
  );
}
