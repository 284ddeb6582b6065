import { and, count, eq, max } from "drizzle-orm";
import { lockUser } from "../account/lock-user";
import type { Database } from "../database/connection";
import { prepareQuery } from "../database/prepared-query";
import { runTransaction } from "../database/transaction";
import { getNextRevision, type RevisedRecord, type SyncedRecordRepository } from "./repository";
import { syncedRecords as records } from "./tables";

/** node-postgres returns a bigint as a string, and a double as a number. */
export const SELECT_SYNCED_RECORDS = `
  select id, json, revision::double precision from synced_records
  where user_id = $1 and collection = $2 and revision >= $3`;

export function createPostgresSyncedRecordRepository(database: Database): SyncedRecordRepository {
  const selectRecords = prepareQuery<RevisedRecord>(database, "select_synced_records", SELECT_SYNCED_RECORDS);

  return {
    list: ({ userId, collection }, minRevision) => selectRecords(userId, collection, minRevision),
    write: ({ userId, collection }, id, decide) =>
      runTransaction(database, async (transaction) => {
        await lockUser(transaction, userId);
        const isInCollection = eq(records.collection, collection);
        const isOwned = eq(records.userId, userId);
        const [current] = await transaction
          .select()
          .from(records)
          .where(and(isInCollection, eq(records.id, id)));
        const [totals] = await transaction
          .select({ recordCount: count(records.json), revision: max(records.revision) })
          .from(records)
          .where(and(isInCollection, isOwned));
        const version = {
          ...decide({ current, recordCount: totals?.recordCount ?? 0 }),
          revision: getNextRevision(totals?.revision ?? 0),
        };
        await transaction
          .insert(records)
          .values({ collection, id, userId, ...version })
          .onConflictDoUpdate({ target: [records.collection, records.id], set: version, setWhere: isOwned });
      }),
  };
}
