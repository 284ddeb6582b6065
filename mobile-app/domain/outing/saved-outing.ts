import { coordinateSchema } from "@leeway/contract/fields";
import * as z from "zod";
import { restoreTrack } from "@/domain/track/track";
import { adviceMemorySchema } from "../return/advice";
import { progressSchema } from "../return/progress";
import type { TrackNode } from "../return/track-graph";
import { roundTo } from "../statistics";
import type { ActiveOuting } from "./active-outing";
import { createCruiseTracker } from "./cruise";
import { outingSummarySchema } from "./outing-summary";
import { INITIAL_RECORDER_STATE, type RecorderState } from "./recorder-state";

/** A tuple takes a third of the space of an object, and a long outing has thousands of nodes. */
const savedNodeSchema = z.tuple([
  coordinateSchema.shape.lat,
  coordinateSchema.shape.lon,
  z.number(),
  z.literal([0, 1]),
  z.number(),
  z.int().nonnegative().nullable(),
  z.number(),
  z.tuple([z.number(), z.number(), z.number()]).nullable(),
]);
type SavedNode = z.infer<typeof savedNodeSchema>;

/** Everything needed to resume an outing after a restart. */
export const savedOutingSchema = z.object({
  summary: outingSummarySchema,
  cruise: z.object({ powerKW: z.number().positive(), speedKmh: z.number().nullable() }),
  progress: progressSchema,
  adviceMemory: adviceMemorySchema,
  nodes: z.array(savedNodeSchema),
});
export type SavedOuting = z.infer<typeof savedOutingSchema>;

function packNode(
  { point, legKm, legRun, parentIndex, startDistanceKm }: TrackNode,
  startedAtMs: number,
): SavedNode {
  return [
    roundTo(point.lat, 6),
    roundTo(point.lon, 6),
    Math.floor((point.timeMs - startedAtMs) / 1000),
    point.isAfterGap ? 1 : 0,
    roundTo(legKm, 4),
    parentIndex,
    roundTo(startDistanceKm, 4),
    legRun && [Math.ceil(legRun.durationS), roundTo(legRun.powerKW, 3), roundTo(legRun.speedKmh, 2)],
  ];
}

function unpackNode(saved: SavedNode, startedAtMs: number): TrackNode {
  const [lat, lon, elapsedS, gapFlag, legKm, parentIndex, startDistanceKm, run] = saved;
  const point = { lat, lon, timeMs: startedAtMs + elapsedS * 1000, isAfterGap: gapFlag === 1 };
  const legRun = run && { durationS: run[0], powerKW: run[1], speedKmh: run[2] };
  return { point, legKm, legRun, parentIndex, startDistanceKm };
}

export function serializeOuting({
  summary,
  cruiseTracker,
  progress,
  adviceMemory,
  nodes,
}: ActiveOuting): SavedOuting {
  const savedNodes = nodes.map((node) => packNode(node, summary.startedAtMs));
  return { summary, cruise: cruiseTracker.cruise, progress, adviceMemory, nodes: savedNodes };
}

/** The estimate follows with the next update; send a tick to get it at once. */
export function restoreRecorder(saved: SavedOuting): RecorderState {
  const { summary, progress, adviceMemory } = saved;
  const nodes = saved.nodes.map((node) => unpackNode(node, summary.startedAtMs));
  const cruiseTracker = createCruiseTracker(saved.cruise, true);
  return {
    ...INITIAL_RECORDER_STATE,
    track: restoreTrack(nodes.map((node) => node.point)),
    outing: { summary, nodes, legRun: null, cruiseTracker, progress, adviceMemory, route: null },
  };
}
