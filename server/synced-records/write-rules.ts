import {
  getNextTimestamp,
  isLaterThan,
  type SyncedCollectionDefinition,
  type SyncedRecord,
} from "@leeway/contract/sync";
import { ApiError, createNotFoundError } from "../http/api-error";
import type { RecordVersion, WriteContext } from "./repository";

interface Write {
  userId: string;
  json: string | null;
  /** Without it, the write counts as the latest. */
  updatedAt: string | undefined;
}

/** Returns the version to store, or null when the stored one is at least as recent. */
export function decideWrite(
  { maxCount, limitMessage }: SyncedCollectionDefinition<SyncedRecord>,
  { current, recordCount }: WriteContext,
  { userId, json, updatedAt = getNextTimestamp(current?.updatedAt) }: Write,
): RecordVersion | null {
  if (current && current.userId !== userId) throw createNotFoundError();
  if (current && !isLaterThan(updatedAt, current.updatedAt)) return null;
  const isAddition = json !== null && !current?.json;
  if (isAddition && recordCount >= maxCount) throw new ApiError(409, "limit_reached", limitMessage);
  return { updatedAt, json };
}
