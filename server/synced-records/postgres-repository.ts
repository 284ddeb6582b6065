import { randomUUID } from "node:crypto";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import { users } from "../account/tables";
import type { Database } from "../database/connection";
import { runTransaction } from "../database/transaction";
import type { SyncedRecordRepository } from "./repository";
import { syncedRecords as records, collectionRevisions as revisions } from "./tables";

export function createPostgresSyncedRecordRepository(database: Database): SyncedRecordRepository {
  const selectRevision = database
    .select({ revision: revisions.revision })
    .from(revisions)
    .where(
      and(
        eq(revisions.userId, sql.placeholder("userId")),
        eq(revisions.collection, sql.placeholder("collection")),
      ),
    )
    .prepare("select_collection_revision");

  const selectJson = database
    .select({ json: sql<string>`${records.json}` })
    .from(records)
    .where(
      and(
        eq(records.userId, sql.placeholder("userId")),
        eq(records.collection, sql.placeholder("collection")),
        isNotNull(records.json),
      ),
    )
    .prepare("select_synced_records");

  return {
    async findRevision(key) {
      const [row] = await selectRevision.execute({ ...key });
      return row?.revision;
    },
    async listJson(key) {
      const rows = await selectJson.execute({ ...key });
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
