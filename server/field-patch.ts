import { getNextTimestamp, isLaterThan } from "@leeway/contract/sync";

export interface PatchableRecord {
  updatedAt: string;
  /** The `updatedAt` of the patch that last set each field. */
  fieldUpdatedAt: Record<string, string>;
}

/**
 * Applies each field of `patch` unless a later patch has set that field. Deciding per field keeps
 * both edits when two offline phones change different fields of one record.
 */
export function applyFieldPatch<T extends PatchableRecord>(record: T, patch: Partial<NoInfer<T>>): T {
  const { updatedAt = getNextTimestamp(record.updatedAt), ...fields } = patch;
  const winningFields = Object.entries(fields).filter(([name]) => {
    const previous = record.fieldUpdatedAt[name];
    return previous === undefined || isLaterThan(updatedAt, previous);
  });
  return {
    ...record,
    ...Object.fromEntries(winningFields),
    updatedAt: isLaterThan(updatedAt, record.updatedAt) ? updatedAt : record.updatedAt,
    fieldUpdatedAt: {
      ...record.fieldUpdatedAt,
      ...Object.fromEntries(winningFields.map(([name]) => [name, updatedAt])),
    },
  };
}
