import type { Coordinate } from "@leeway/contract/fields";
import type { Trip } from "@leeway/contract/trips";
import { simplifyPath } from "@/domain/track/simplify-path";
import type { TripEstimate } from "@/domain/trips/trip-energy";
import { MS_PER_HOUR } from "@/domain/units/conversions";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";

/** Keeps the text short enough for a chat message. */
const MAX_LISTED_WAYPOINT_COUNT = 20;

interface FloatPlanInputs {
  trip: Trip;
  estimate: TripEstimate;
  /** Empty where unknown. */
  skipperName: string;
  modelName: string | null;
  nowMs: number;
}

/** In decimal degrees, which every maps app accepts. */
export function formatDecimalCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function buildFloatPlan(
  { trip, estimate, skipperName, modelName, nowMs }: FloatPlanInputs,
  formatter: Formatter,
): string {
  const formatInstant = (ms: number): string => `${formatter.formatDate(ms)}, ${formatter.formatTime(ms)}`;
  const waypoints = simplifyPath(trip.waypoints, MAX_LISTED_WAYPOINT_COUNT);
  const paragraphs = [
    [
      t("trips.floatPlan.title", { name: trip.name }),
      skipperName && t("trips.floatPlan.skipper", { name: skipperName }),
      modelName && t("trips.floatPlan.boat", { model: modelName }),
    ],
    [
      t("trips.floatPlan.passage", {
        distance: formatter.formatDistance(trip.distanceKm).text,
        duration: formatter.formatDuration(estimate.durationH).text,
        speed: formatter.formatSpeed(estimate.speedKmh).text,
        energy: formatter.formatEnergy(trip.estKWh).text,
      }),
      t("trips.floatPlan.sent", { time: formatInstant(nowMs) }),
      t("trips.floatPlan.arrival", { time: formatInstant(nowMs + estimate.durationH * MS_PER_HOUR) }),
    ],
    [
      t(
        waypoints.length < trip.waypoints.length
          ? "trips.floatPlan.mainWaypoints"
          : "trips.floatPlan.waypoints",
      ),
      ...waypoints.map((waypoint, index) => `${index + 1}. ${formatDecimalCoordinate(waypoint)}`),
    ],
    [t("trips.floatPlan.overdue")],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
}
