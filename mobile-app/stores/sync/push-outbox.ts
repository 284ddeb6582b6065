import { getRequestFailure } from "@/domain/api/request-error";
import type { SessionApi } from "@/stores/session/session-api";
import type { Outbox, OutboxEntry } from "@/stores/sync/outbox";

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** A refused write holds back later writes to its own record, and no others. */
function findNextEntry(outbox: Outbox): OutboxEntry | undefined {
  const entries = outbox.listEntries();
  const blockedPaths = new Set(
    entries.filter((entry) => entry.refusalMessage).map((entry) => entry.recordPath),
  );
  return entries.find((entry) => !blockedPaths.has(entry.recordPath));
}

async function pushEntry(
  outbox: Outbox,
  api: SessionApi,
  { id, method, path, body }: OutboxEntry,
): Promise<void> {
  try {
    await api.send({ method, path, body });
    outbox.remove(id);
  } catch (error) {
    const failure = getRequestFailure(error);
    if (
      failure.kind !== "refused" ||
      failure.status >= 500 ||
      RETRYABLE_CLIENT_STATUSES.includes(failure.status)
    ) {
      throw error;
    }
    if (method === "DELETE" && failure.status === 404) outbox.remove(id);
    else outbox.setRefusal(id, failure.message);
  }
}

/** Sends the writes in order. Rejects at the first failure that a later attempt may not have. */
export async function pushOutbox(outbox: Outbox, api: SessionApi): Promise<void> {
  for (let entry = findNextEntry(outbox); entry; entry = findNextEntry(outbox))
    await pushEntry(outbox, api, entry);
}
