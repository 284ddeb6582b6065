import { createListChangesSchema, LIST_CHANGES, type SyncedRecord } from "@leeway/contract/sync";
import * as z from "zod";
import type { ApiResponse } from "@/domain/ports/api-client";
import { parseResponse } from "@/stores/session/session-api";

const wholeListSchema = z.unknown().array();
const changesSchema = createListChangesSchema(z.unknown());
const identifiedSchema = z.object({ id: z.string() });

export interface ServerList<T> {
  /** A record that equals the phone's copy is that copy, so that it is neither stored nor rendered again. */
  serverRecords: Map<string, T>;
  /** An invalid item, as from a newer app, is replaced by the phone's copy or left out. */
  hasInvalidItems: boolean;
}

function splitResponse<T>(
  response: ApiResponse,
  localRecords: ReadonlyMap<string, T>,
): { unchangedRecords: Map<string, T>; items: unknown[] } {
  if (response.status !== LIST_CHANGES.status)
    return { unchangedRecords: new Map(), items: parseResponse(response, wholeListSchema) };
  const { records: items, deletedIds } = parseResponse(response, changesSchema);
  const unchangedRecords = new Map(localRecords);
  for (const id of deletedIds) unchangedRecords.delete(id);
  return { unchangedRecords, items };
}

/** `response` holds the whole list, or its changes since `localRecords` were downloaded. */
export function readServerList<T extends SyncedRecord>(
  response: ApiResponse,
  localRecords: ReadonlyMap<string, T>,
  schema: z.ZodType<T>,
): ServerList<T> {
  const { unchangedRecords: serverRecords, items } = splitResponse(response, localRecords);
  let hasInvalidItems = false;
  for (const item of items) {
    const local = localRecords.get(identifiedSchema.safeParse(item).data?.id ?? "");
    const result = schema.safeParse(item);
    hasInvalidItems ||= !result.success;
    const isUnchanged = local && (!result.success || JSON.stringify(local) === JSON.stringify(result.data));
    const record = isUnchanged ? local : result.data;
    if (record) serverRecords.set(record.id, record);
  }
  return { serverRecords, hasInvalidItems };
}
