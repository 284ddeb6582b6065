import type { Poi } from "@leeway/contract/pois";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { WORLD_BOUNDS } from "@/domain/map/bounds";
import { type ClusterEntry, createClusterIndex } from "@/domain/map/clustering";
import type { MapRegion } from "@/domain/ports/map-view";
import { listCachedPois } from "@/stores/trips/poi-store";

/** Farther out, one response could hold only a small part of the points in view. */
const MIN_POI_ZOOM = 7;

export interface PoiEntries {
  /** Not clustered, and including those around the region. */
  items: Poi[];
  entries: ClusterEntry<Poi>[];
  isFetching: boolean;
  hasFailed: boolean;
  retry(): void;
}

/** The clustered points of the enabled layers in `region`. Without an answer from the server, the cached ones. */
export function usePoiEntries(region: MapRegion | null): PoiEntries {
  const { pois, mapSettings, queryClient } = useStores();
  const layers = useStore(mapSettings, (settings) => settings.layers);
  const savedAreas = useStore(pois);
  const isEnabled = region !== null && region.zoom >= MIN_POI_ZOOM && Object.values(layers).includes(true);
  const { data, isError, isFetching, refetch } = useQuery({
    ...pois.createQuery(region?.bounds ?? WORLD_BOUNDS),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(
    () =>
      isEnabled ? (data ?? listCachedPois(savedAreas, queryClient)).filter(({ kind }) => layers[kind]) : [],
    [isEnabled, data, savedAreas, queryClient, layers],
  );
  const index = useMemo(() => createClusterIndex(items), [items]);
  const entries = useMemo(() => (region ? index.getEntries(region) : []), [index, region]);
  return { items, entries, isFetching, hasFailed: isEnabled && isError, retry: () => void refetch() };
}
