import type { Coordinate } from "@leeway/contract/fields";
import { type Poi, poiSchema } from "@leeway/contract/pois";
import type { QueryClient } from "@tanstack/react-query";
import * as z from "zod";
import { getDistanceKm } from "@/domain/geo/geodesy";
import {
  type Bounds,
  getBoundsAroundPoints,
  getBoundsAroundRing,
  getRequestBounds,
} from "@/domain/map/bounds";
import type { CoreStores } from "@/stores/core-stores";
import type { ReadableStore } from "@/stores/readable-store";

const QUERY_KEY = "pois";
const CACHE_MARGIN_KM = 5;
/** Bounds the time that a launch spends on reading the saved areas. */
const MAX_SAVED_POI_COUNT = 7_500;

const savedAreaSchema = z.object({ savedAtMs: z.number(), pois: poiSchema.array() });

/** By `bbox`, as the API takes it. */
export type SavedAreas = ReadonlyMap<string, z.infer<typeof savedAreaSchema>>;

export interface PoiQuery {
  queryKey: [typeof QUERY_KEY, bbox: string];
  queryFn(): Promise<Poi[]>;
}

export interface NearestRamp {
  ramp: Poi;
  distanceKm: number;
}

/** The points of interest that are saved for use offline. */
export interface PoiStore extends ReadableStore<SavedAreas> {
  /** The TanStack query for an area that includes `bounds`. */
  createQuery(bounds: Bounds): PoiQuery;
  /** Saves the points around `coordinates`. Resolves to whether it succeeded, and never rejects. */
  cacheAround(coordinates: readonly Coordinate[]): Promise<boolean>;
  /** Searches the saved areas and those that the map has loaded. The distance is a straight line. */
  findNearestRamp(coordinate: Coordinate): NearestRamp | null;
}

/** Each point once, from the saved areas and from those that the map has loaded lately. */
export function listCachedPois(areas: SavedAreas, queryClient: QueryClient): Poi[] {
  const oldestFirst = [...areas.values()].sort((a, b) => a.savedAtMs - b.savedAtMs);
  const pois = [
    ...oldestFirst.flatMap((area) => area.pois),
    ...queryClient.getQueriesData<Poi[]>({ queryKey: [QUERY_KEY] }).flatMap(([, data]) => data ?? []),
  ];
  return [...new Map(pois.map((poi) => [poi.id, poi])).values()];
}

function dropOldestAreas(areas: SavedAreas): SavedAreas {
  let poiCount = 0;
  const newestFirst = [...areas].sort(([, a], [, b]) => b.savedAtMs - a.savedAtMs);
  return new Map(
    newestFirst.filter(([, { pois }]) => {
      poiCount += pois.length;
      return pois.length > 0 && poiCount <= MAX_SAVED_POI_COUNT;
    }),
  );
}

function getSurroundings(coordinates: readonly Coordinate[]): Bounds {
  const corners = coordinates.flatMap((coordinate) => {
    const { west, south, east, north } = getBoundsAroundRing(coordinate, CACHE_MARGIN_KM);
    return [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
  });
  return getBoundsAroundPoints(corners);
}

export function createPoiStore({ userStorage, session, queryClient }: CoreStores): PoiStore {
  const savedAreas = userStorage.createCollection("poi-areas", savedAreaSchema);

  function createQuery(bounds: Bounds): PoiQuery {
    const { west, south, east, north } = getRequestBounds(bounds);
    const bbox = [west, south, east, north].join();
    return {
      queryKey: [QUERY_KEY, bbox],
      queryFn: () => session.api.get(`/pois?bbox=${bbox}`, savedAreaSchema.shape.pois),
    };
  }

  return {
    ...savedAreas,
    createQuery,
    async cacheAround(coordinates) {
      if (coordinates.length === 0) return true;
      const { namespace } = userStorage.getState();
      const query = createQuery(getSurroundings(coordinates));
      const pois = await query.queryFn().catch(() => null);
      if (!pois || namespace !== userStorage.getState().namespace) return false;
      const areas = new Map(savedAreas.getState()).set(query.queryKey[1], { savedAtMs: Date.now(), pois });
      savedAreas.replaceAll(dropOldestAreas(areas));
      return true;
    },
    findNearestRamp(coordinate) {
      const pois = listCachedPois(savedAreas.getState(), queryClient);
      let nearest: NearestRamp | null = null;
      for (const ramp of pois.filter(({ kind }) => kind === "ramp")) {
        const distanceKm = getDistanceKm(coordinate, ramp);
        if (!nearest || distanceKm < nearest.distanceKm) nearest = { ramp, distanceKm };
      }
      return nearest;
    },
  };
}
