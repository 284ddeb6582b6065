import { userSchema } from "@leeway/contract/account";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import { createAccountErasure } from "@/stores/owner/account-erasure";
import type { ReadableStore } from "@/stores/readable-store";

const ACCOUNT_PATH = "/account";

/** The server can still be processing a request that timed out on the phone. */
const MAX_PROCESSING_MS = 60_000;

/** 300 days. The server keeps a session for a year after its last use, so an earlier 401 is not an expiry. */
const MIN_SESSION_LIFETIME_MS = 300 * 86_400_000;

/** `isDeleted` is true from the deletion until the next session, or until the app restarts. */
export interface AccountDeletion extends ReadableStore<{ isDeleted: boolean }> {
  /** Deletes the account on the server, then on the phone. If it rejects, the phone's data is unchanged. */
  deleteAccount(): Promise<void>;
}

export function createAccountDeletion(
  ports: Pick<Ports, "files" | "moduleLink">,
  stores: CoreStores,
): AccountDeletion {
  const { session, sync, userStorage, writeQueue } = stores;
  const store = createStore(() => ({ isDeleted: false }));
  const eraseAccount = createAccountErasure(ports, stores);
  /** Set while the outcome of a deletion request is unknown. A 401 then confirms the deletion. */
  const sentAtMs = userStorage.createValue("deletion-sent-at", z.number().nullable(), null);
  let erasure = Promise.resolve();

  function confirmDeletion(): void {
    if (store.getState().isDeleted) return;
    store.setState({ isDeleted: true });
    erasure = eraseAccount();
  }

  async function sendDeletion(): Promise<void> {
    // Proves that the session is valid and extends it, which rules out an expiry as the cause of a later 401.
    await session.api.get(ACCOUNT_PATH, userSchema);
    sentAtMs.set(Date.now());
    await writeQueue.flush();
    await session.api.send({ method: "DELETE", path: ACCOUNT_PATH });
  }

  async function clearFailedDeletion(): Promise<void> {
    const timeMs = sentAtMs.getState();
    if (timeMs === null || Date.now() - timeMs < MAX_PROCESSING_MS) return;
    await session.api.get(ACCOUNT_PATH, userSchema);
    if (sentAtMs.getState() === timeMs) sentAtMs.reset();
  }

  sync.register({ refresh: clearFailedDeletion, clearSynced: sentAtMs.reset, listWrites: () => [] });
  session.subscribe(({ status }) => {
    if (status === "signedIn" || status === "guest") store.setState({ isDeleted: false });
    const timeMs = sentAtMs.getState();
    const isDeletionPending = timeMs !== null && Date.now() - timeMs < MIN_SESSION_LIFETIME_MS;
    if (status === "expired" && isDeletionPending) confirmDeletion();
  });

  return {
    ...store,
    async deleteAccount() {
      try {
        await sendDeletion();
        confirmDeletion();
      } catch (error) {
        if (!store.getState().isDeleted) throw error;
      }
      await erasure;
    },
  };
}
