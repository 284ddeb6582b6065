import type { Dealer, NearbyDealer } from "@leeway/contract/dealers";
import type { Coordinate } from "@leeway/contract/fields";
import type { BoundingBox } from "../geo/bounding-box";
import type { ImportTarget } from "../imports/import-target";

export interface DealerRepository extends ImportTarget<Dealer> {
  /** Nearest first. */
  listNearest(origin: Coordinate, limit: number): Promise<NearbyDealer[]>;
  /** Nearest to the centre first. `box` must not cross the 180° meridian. */
  listInBox(box: BoundingBox, limit: number): Promise<Dealer[]>;
}
