import * as z from "zod";
import { idSchema, timestampSchema } from "./fields";

export const syncedRecordSchema = z.object({ id: idSchema, updatedAt: timestampSchema });
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** A collection served as `GET /<name>` and `PUT`, `DELETE /<name>/:id`. */
export interface SyncedCollectionDefinition<T extends SyncedRecord> {
  name: string;
  schema: z.ZodType<T>;
  maxCount: number;
  /** Shown to the user when a new record would exceed `maxCount`. */
  limitMessage: string;
}

/** RFC 3229: a list request with an outdated ETag and `A-IM: changes` gets only the changes, with status 226. */
export const LIST_CHANGES = { manipulation: "changes", status: 226 } as const;

export function createListChangesSchema<T>(
  recordSchema: z.ZodType<T>,
): z.ZodType<{ records: T[]; deletedIds: string[] }> {
  return z.object({ records: recordSchema.array(), deletedIds: idSchema.array() });
}

/** The `updatedAt` of a new write. It is later than `previous` even if the clock moved backwards. */
export function getNextTimestamp(previous?: string): string {
  return new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

export function isLaterThan(timestamp: string, other: string): boolean {
  return Date.parse(timestamp) > Date.parse(other);
}
