import type { WriteQueue } from "@/stores/storage/write-queue";

export const PHONE_NAMESPACE = "phone";
export const GUEST_NAMESPACE = "guest";

export function getUserNamespace(userId: string): string {
  return `user-${userId}`;
}

export async function moveNamespace(writeQueue: WriteQueue, from: string, to: string): Promise<void> {
  for (const [key, text] of await writeQueue.readEntries(`${from}/`)) {
    writeQueue.enqueue(to + key.slice(from.length), text);
    writeQueue.enqueue(key, null);
  }
}

export async function deleteNamespace(writeQueue: WriteQueue, namespace: string): Promise<void> {
  for (const key of (await writeQueue.readEntries(`${namespace}/`)).keys()) writeQueue.enqueue(key, null);
  await writeQueue.flush();
}
