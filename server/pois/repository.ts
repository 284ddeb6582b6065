import type { Poi } from "@leeway/contract/pois";
import type { BoundingBox } from "../geo/bounding-box";
import type { ImportTarget } from "../imports/import-target";

/** Holds restaurants and ramps. Dealers have their own repository. */
export interface PoiRepository extends ImportTarget<Poi> {
  /** Nearest to the centre first. `box` must not cross the 180° meridian. */
  listInBox(box: BoundingBox, limit: number): Promise<Poi[]>;
}

export const UNKNOWN_POI_DETAILS = {
  address: "",
  phone: "",
  website: "",
  openingHours: "",
  cuisine: "",
  hasFee: null,
  dealerId: null,
} satisfies Partial<Poi>;
