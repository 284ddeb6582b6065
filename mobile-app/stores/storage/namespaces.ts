import type { WriteQueue } from "@/stores/storage/write-queue";

export const PHONE_NAMESPACE = "phone";
export const GUEST_NAMESPACE = "guest";

export function getUserNamespace(userId: string): string {
  return `user-${userId}`;
}

/** Resolves to the keys of the originals. */
export async function copyNamespace(writeQueue: WriteQueue, from: string, to: string): Promise<string[]> {
  const entries = await writeQueue.readEntries(`${from}/`);
  for (const [key, text] of entries) writeQueue.enqueue(to + key.slice(from.length), text);
  return [...entries.keys()];
}

export async function deleteNamespace(writeQueue: WriteQueue, namespace: string): Promise<void> {
  for (const key of (await writeQueue.readEntries(`${namespace}/`)).keys()) writeQueue.enqueue(key, null);
  await writeQueue.flush();
}
