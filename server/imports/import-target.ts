export type RecordBatches<T> = Iterable<readonly T[]> | AsyncIterable<readonly T[]>;

/** Both modes overwrite records with the same id. "merge" keeps all other records; "replace" deletes them. */
export type ImportMode = "merge" | "replace";

export interface StoredCounts {
  countBefore: number;
  countAfter: number;
}

export interface ImportTarget<T> {
  /** Writes all batches atomically: if `batches` throws, nothing changes. Ids must be unique. */
  importBatches(batches: RecordBatches<T>, mode: ImportMode): Promise<StoredCounts>;
}
