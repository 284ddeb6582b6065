import {
  type CollectionKey,
  getLatestRevision,
  getNextRevision,
  type RecordVersion,
  type RevisedRecord,
  type SyncedRecordRepository,
} from "@leeway/server/synced-records/repository";
import type { UserTable } from "./user-table";

export function createMemorySyncedRecordRepository(userTable: UserTable): SyncedRecordRepository {
  const records = userTable.createDependentTable<CollectionKey & RecordVersion & RevisedRecord>();

  function listRecords({ userId, collection }: CollectionKey): RevisedRecord[] {
    return [...records.values()].filter(
      (record) => record.userId === userId && record.collection === collection,
    );
  }

  return {
    list: async (key, minRevision) => listRecords(key).filter(({ revision }) => revision >= minRevision),
    async write(key, id, decide) {
      const recordKey = `${key.collection}/${id}`;
      const ownRecords = listRecords(key);
      const recordCount = ownRecords.filter(({ json }) => json !== null).length;
      const version = decide({ current: records.get(recordKey), recordCount });
      records.set(recordKey, {
        ...key,
        ...version,
        id,
        revision: getNextRevision(getLatestRevision(ownRecords)),
      });
    },
  };
}
