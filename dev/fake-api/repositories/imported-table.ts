import type { Coordinate } from "@leeway/contract/fields";
import { type BoundingBox, getBoxCenter } from "@leeway/server/geo/bounding-box";
import { sortByDistance } from "@leeway/server/geo/sphere";
import type { ImportTarget } from "@leeway/server/imports/import-target";

interface ImportedTable<T> extends ImportTarget<T> {
  listAll(): T[];
  listInBox(box: BoundingBox, limit: number): Promise<T[]>;
}

export function createImportedTable<T extends Coordinate & { id: string }>(): ImportedTable<T> {
  let records = new Map<string, T>();

  return {
    listAll: () => [...records.values()],
    async listInBox(box, limit) {
      const recordsInBox = [...records.values()].filter(
        ({ lat, lon }) => lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east,
      );
      return sortByDistance(recordsInBox, getBoxCenter(box)).slice(0, limit);
    },
    async importBatches(batches, mode) {
      const countBefore = records.size;
      const nextRecords = new Map(mode === "merge" ? records : []);
      for await (const batch of batches) for (const record of batch) nextRecords.set(record.id, record);
      records = nextRecords;
      return { countBefore, countAfter: records.size };
    },
  };
}
