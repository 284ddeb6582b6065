import { randomUUID } from "node:crypto";
import type {
  CollectionKey,
  RecordVersion,
  SyncedRecordRepository,
} from "@leeway/server/synced-records/repository";
import type { UserTable } from "./user-table";

export function createMemorySyncedRecordRepository(userTable: UserTable): SyncedRecordRepository {
  const records = userTable.createDependentTable<CollectionKey & RecordVersion>();
  const revisions = userTable.createDependentTable<{ userId: string; revision: string }>();

  function listJson({ userId, collection }: CollectionKey): string[] {
    return [...records.values()]
      .filter((record) => record.userId === userId && record.collection === collection)
      .flatMap((record) => record.json ?? []);
  }

  return {
    findRevision: async ({ userId, collection }) => revisions.get(`${userId}/${collection}`)?.revision,
    listJson: async (key) => listJson(key),
    async write(key, id, decide) {
      const recordKey = `${key.collection}/${id}`;
      const version = decide({ current: records.get(recordKey), recordCount: listJson(key).length });
      if (version) records.set(recordKey, { ...key, ...version });
      revisions.set(`${key.userId}/${key.collection}`, { userId: key.userId, revision: randomUUID() });
    },
  };
}
