import * as z from "zod";
import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import { deleteNamespace } from "@/stores/storage/namespaces";

/** Returns the function that removes the open account from the phone. An interrupted call resumes at launch. */
export function createAccountErasure(
  { files, moduleLink }: Pick<Ports, "files" | "moduleLink">,
  { session, phoneStorage, userStorage, writeQueue, pairings }: CoreStores,
): () => Promise<void> {
  /** The namespace of a deleted account, until the phone holds nothing of it. */
  const pendingNamespace = phoneStorage.createValue("pending-erasure", z.string().nullable(), null);

  async function eraseOpenAccount(): Promise<void> {
    // A module that is not connected keeps a secret that no phone holds any more.
    await moduleLink.revokeThisPhone().catch(() => {});
    await pairings.removeAll();
    await session.erase();
  }

  async function erasePendingNamespace(): Promise<void> {
    const namespace = pendingNamespace.getState();
    if (namespace === null) return;
    try {
      if (namespace === userStorage.getState().namespace) await eraseOpenAccount();
      else await deleteNamespace(writeQueue, namespace);
      // Files come last, because a recording writes its track until the user's data closes.
      await files.delete(namespace);
      pendingNamespace.reset();
    } catch {
      // `pendingNamespace` is still set, so the next launch tries again.
    }
  }

  userStorage.subscribe((_, previous) => {
    const isLaunch = previous.namespace === null;
    if (isLaunch) void erasePendingNamespace();
  });

  return () => {
    pendingNamespace.set(userStorage.getState().namespace);
    return erasePendingNamespace();
  };
}
