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

/** Returns the later version. A superseded write stores `current` again, so that the writer downloads it. */
export function decideWrite(
  { maxCount, limitMessage }: SyncedCollectionDefinition<SyncedRecord>,
  { current, recordCount }: WriteContext,
  { userId, json, updatedAt = getNextTimestamp(current?.updatedAt) }: Write,
): RecordVersion {
  if (current && current.userId !== userId) throw createNotFoundError();
  if (current && !isLaterThan(updatedAt, current.updatedAt))
    return { updatedAt: current.updatedAt, json: current.json };
  const isAddition = json !== null && !current?.json;
  if (isAddition && recordCount >= maxCount) throw new ApiError(409, "limit_reached", limitMessage);
  return { updatedAt, json };
}
