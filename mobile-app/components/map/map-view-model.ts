import type { Coordinate } from "@leeway/contract/fields";
import type { Poi } from "@leeway/contract/pois";
import { POI_APPEARANCE } from "@/components/map/poi-appearance";
import type { ThemeColors } from "@/design-system";
import type { ClusterEntry } from "@/domain/map/clustering";
import { getLegibleWaypointIndexes } from "@/domain/map/legible-waypoints";
import type { RingRange } from "@/domain/map/ring-range";
import type { MapLine, MapMarker, MapRegion, RangeRing } from "@/domain/ports/map-view";
import type { PlanWaypoint } from "@/domain/trips/trip-plan";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";

export function getEntryMarkerId(entry: ClusterEntry<Poi>): string {
  return entry.kind === "cluster" ? entry.id : `poi-${entry.item.id}`;
}

export function buildPoiMarker(entry: ClusterEntry<Poi>, colors: ThemeColors): MapMarker {
  const id = getEntryMarkerId(entry);
  if (entry.kind === "cluster") {
    const { count, coordinate } = entry;
    const accessibilityLabel = t("map.poi.cluster", { count });
    return { kind: "cluster", id, count, coordinate, accessibilityLabel, color: colors.water.accent };
  }
  const { kind, name, lat, lon } = entry.item;
  const { icon, tone } = POI_APPEARANCE[kind];
  const accessibilityLabel = `${name}, ${t(`map.poi.${kind}`)}`;
  return { kind: "icon", id, icon, coordinate: { lat, lon }, accessibilityLabel, color: colors[tone].accent };
}

/** A marker's id is its waypoint's key. */
export function buildWaypointMarkers(
  waypoints: readonly PlanWaypoint[],
  region: MapRegion,
  colors: ThemeColors,
): MapMarker[] {
  const legibleIndexes = new Set(getLegibleWaypointIndexes(waypoints, region));
  const legibleEntries = [...waypoints.entries()].filter(([index]) => legibleIndexes.has(index));
  // Where the way back covers the way out, the lower number is drawn last and so stays visible.
  return legibleEntries.reverse().map(([index, { key, lat, lon }]) => ({
    kind: "waypoint",
    id: key,
    number: index + 1,
    coordinate: { lat, lon },
    color: colors.primary,
    accessibilityLabel: t("trips.waypoint.name", { number: index + 1 }),
    isDraggable: true,
  }));
}

export function buildTripLine(path: readonly Coordinate[], colors: ThemeColors): MapLine {
  return { id: "trip", path, color: colors.primary, pattern: "solid" };
}

export function buildRangeRing(
  { source, radiusKm, center, isRoundTrip }: RingRange & { center: Coordinate; isRoundTrip: boolean },
  formatter: Formatter,
  colors: ThemeColors,
): RangeRing {
  const range = formatter.formatRange(radiusKm).text;
  const label = isRoundTrip ? t("map.ring.roundTrip", { range }) : range;
  return source === "live"
    ? { center, radiusKm, label, color: colors.energy.accent }
    : { center, radiusKm, label: t(`map.ring.${source}`, { label }), color: colors.foregroundTertiary };
}
