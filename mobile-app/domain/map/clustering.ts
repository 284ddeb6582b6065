import type { Coordinate } from "@leeway/contract/fields";
import Supercluster from "supercluster";
import type { MapRegion } from "../ports/map-view";
import { padBounds } from "./bounds";
import { TILE_SIZE } from "./viewport";

export type ClusterEntry<Item> =
  | { kind: "item"; item: Item }
  | {
      kind: "cluster";
      id: string;
      coordinate: Coordinate;
      count: number;
      /** The zoom at which the cluster falls apart. */
      expansionZoom: number;
    };

export interface ClusterIndex<Item> {
  getEntries(region: MapRegion): ClusterEntry<Item>[];
}

/** In points; a little more than a marker's touch target. */
const CLUSTER_RADIUS = 60;
const MAX_CLUSTER_ZOOM = 17;
/** Markers also show under the map's padding and during a short pan. */
export const OVERSCAN_RATIO = 0.5;

/** Build it once for each list of items; queries are cheap. */
export function createClusterIndex<Item extends Coordinate>(items: readonly Item[]): ClusterIndex<Item> {
  const index = new Supercluster<{ item: Item }, Record<never, never>>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    items.map((item) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [item.lon, item.lat] },
      properties: { item },
    })),
  );

  return {
    getEntries(region: MapRegion): ClusterEntry<Item>[] {
      const { west, south, east, north } = padBounds(region.bounds, OVERSCAN_RATIO);
      // Rounding keeps a camera that settles just below `expansionZoom` from showing the same cluster.
      return index
        .getClusters([west, south, east, north], Math.round(region.zoom))
        .map(({ geometry, properties }) => {
          if ("item" in properties) return { kind: "item", item: properties.item };
          const [lon = 0, lat = 0] = geometry.coordinates;
          return {
            kind: "cluster",
            id: `cluster-${properties.cluster_id}`,
            coordinate: { lat, lon },
            count: properties.point_count,
            expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
          };
        });
    },
  };
}
