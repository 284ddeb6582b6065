import type { ImportMode, ImportTarget, StoredCounts } from "./import-target";

const BATCH_SIZE = 2_000;

/** A valid record that Leeway has no use for. */
export interface SkippedRecord {
  skipReason: string;
}

export type RecordSource<T> = AsyncIterable<T | SkippedRecord> | Iterable<T | SkippedRecord>;

export interface ImportSummary extends StoredCounts {
  importedCount: number;
  skippedCounts: Map<string, number>;
}

interface ImportOptions {
  mode: ImportMode;
  onProgress(importedCount: number): void;
}

/** Writes `source` in batches, all or nothing. Of two records with the same id, the later one is kept. */
export async function importRecords<T extends { id: string }>(
  target: ImportTarget<T>,
  source: RecordSource<T>,
  { mode, onProgress }: ImportOptions,
): Promise<ImportSummary> {
  const skippedCounts = new Map<string, number>();
  let importedCount = 0;

  async function* generateBatches(): AsyncGenerator<T[]> {
    const batch = new Map<string, T>();
    for await (const record of source) {
      if ("skipReason" in record) {
        skippedCounts.set(record.skipReason, (skippedCounts.get(record.skipReason) ?? 0) + 1);
        continue;
      }
      batch.set(record.id, record);
      importedCount += 1;
      if (batch.size < BATCH_SIZE) continue;
      yield [...batch.values()];
      batch.clear();
      onProgress(importedCount);
    }
    // With "replace", a wrong or empty file would otherwise delete everything.
    if (importedCount === 0) {
      throw new Error(
        ["The input has no record to import.", ...formatSkippedCounts(skippedCounts)].join("\n"),
      );
    }
    yield [...batch.values()];
  }

  const storedCounts = await target.importBatches(generateBatches(), mode);
  return { ...storedCounts, importedCount, skippedCounts };
}

export function formatSkippedCounts(skippedCounts: ImportSummary["skippedCounts"]): string[] {
  return [...skippedCounts].map(([reason, count]) => `Skipped ${count}: ${reason}.`);
}
