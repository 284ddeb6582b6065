import * as z from "zod";
import { sumBy } from "@/domain/statistics";

/** At 40 m a leg, a turn shows within about 80 m and a new route home within about 200 m. */
const SHORT_LEG_COUNT = 3;
const LONG_LEG_COUNT = 8;
/** The share of the distance travelled by which the return point must come closer. */
const MIN_CLOSING_RATIO = 0.25;

const distancesSchema = z.object({ legKm: z.number(), pathKm: z.number(), directKm: z.number() });
type Distances = z.infer<typeof distancesSchema>;

export const progressSchema = z.object({
  /**
   * `retracing` follows the track back, `closing` approaches by a new route, and `turning` has
   * approached too briefly to be told from a bend in a river.
   */
  heading: z.enum(["away", "turning", "retracing", "closing"]),
  /** The legs travelled since the boat began `retracing` or `closing`. */
  inboundLegCount: z.int().nonnegative(),
  recent: z.array(distancesSchema).max(LONG_LEG_COUNT + 1),
});
export type Progress = z.infer<typeof progressSchema>;

export const INITIAL_PROGRESS: Progress = { heading: "away", inboundLegCount: 0, recent: [] };

function getClosingRatio(
  recent: readonly Distances[],
  legCount: number,
  field: "pathKm" | "directKm",
): number {
  const [first, ...later] = recent.slice(-legCount - 1);
  const last = later.at(-1);
  return first && last ? (first[field] - last[field]) / sumBy(later, (item) => item.legKm) : 0;
}

function detectHeading(recent: readonly Distances[], previous: Progress["heading"]): Progress["heading"] {
  if (getClosingRatio(recent, SHORT_LEG_COUNT, "pathKm") > MIN_CLOSING_RATIO) return "retracing";
  const longDirectRatio = getClosingRatio(recent, LONG_LEG_COUNT, "directKm");
  if (previous === "closing" && longDirectRatio > 0) return "closing";
  if (getClosingRatio(recent, SHORT_LEG_COUNT, "directKm") <= MIN_CLOSING_RATIO) return "away";
  const isNewRoute = getClosingRatio(recent, LONG_LEG_COUNT, "pathKm") < 0;
  return isNewRoute && longDirectRatio > MIN_CLOSING_RATIO ? "closing" : "turning";
}

/** Call once for each new track point, with its distances to the return point. */
export function updateProgress(previous: Progress, distances: Distances): Progress {
  const recent = [...previous.recent.slice(-LONG_LEG_COUNT), distances];
  const heading = detectHeading(recent, previous.heading);
  if (heading === "turning") return { ...previous, heading, recent };
  return { heading, inboundLegCount: heading === "away" ? 0 : previous.inboundLegCount + 1, recent };
}
