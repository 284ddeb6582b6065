import { randomUUID } from "node:crypto";
import { and, eq, isNotNull } from "drizzle-orm";
import { users } from "../account/tables";
import type { Database } from "../database/connection";
import { prepareQuery } from "../database/prepared-query";
import { runTransaction } from "../database/transaction";
import type { SyncedRecordRepository } from "./repository";
import { syncedRecords as records, collectionRevisions as revisions } from "./tables";

export function createPostgresSyncedRecordRepository(database: Database): SyncedRecordRepository {
  const selectRevision = prepareQuery<{ revision: string }>(
    database,
    "select_collection_revision",
    "select revision from collection_revisions where user_id = $1 and collection = $2",
  );
  const selectJson = prepareQuery<{ json: string }>(
    database,
    "select_synced_records",
    "select json from synced_records where user_id = $1 and collection = $2 and json is not null",
  );

  return {
    async findRevision({ userId, collection }) {
      const [row] = await selectRevision(userId, collection);
      return row?.revision;
    },
    async listJson({ userId, collection }) {
      const rows = await selectJson(userId, collection);
      return rows.map((row) => row.json);
    },
    write: ({ userId, collection }, id, decide) =>
      runTransaction(database, async (transaction) => {
        // Account deletion locks the user before the revision; the opposite order would deadlock.
        await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("key share");
        // The row lock of this upsert serializes the writes to the collection.
        await transaction
          .insert(revisions)
          .values({ userId, collection })
          .onConflictDoUpdate({
            target: [revisions.userId, revisions.collection],
            set: { revision: randomUUID() },
          });
        const isInCollection = eq(records.collection, collection);
        const isOwned = eq(records.userId, userId);
        const [current] = await transaction
          .select()
          .from(records)
          .where(and(isInCollection, eq(records.id, id)));
        const recordCount = await transaction.$count(
          records,
          and(isInCollection, isOwned, isNotNull(records.json)),
        );
        const version = decide({ current, recordCount });
        if (!version) return;
        await transaction
          .insert(records)
          .values({ collection, id, userId, ...version })
          .onConflictDoUpdate({ target: [records.collection, records.id], set: version, setWhere: isOwned });
      }),
  };
}
