import { eq, getTableColumns } from "drizzle-orm";
import type { Database } from "../database/connection";
import type { FirmwareRepository } from "./repository";
import { firmwareReleases } from "./tables";

export function createPostgresFirmwareRepository(database: Database): FirmwareRepository {
  const { image: imageColumn, ...releaseColumns } = getTableColumns(firmwareReleases);
  return {
    list: () => database.select(releaseColumns).from(firmwareReleases),
    async findImage(id) {
      const [row] = await database
        .select({ image: imageColumn })
        .from(firmwareReleases)
        .where(eq(firmwareReleases.id, id));
      return row?.image;
    },
    async insert(release, image) {
      await database.insert(firmwareReleases).values({ ...release, image });
    },
  };
}
