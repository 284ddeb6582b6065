import { coordinateSchema } from "@leeway/contract/fields";
import * as z from "zod";
import type { TimedSample } from "./playback";
import { type ReplayResult, replayOutings } from "./replay-outings";

/** The last second that a four-digit year can express. */
const MAX_TIME_S = 253_402_300_799;

const rowSchema = z.object({
  throttlePct: z.number().min(0).max(100),
  powerKW: z.number().nonnegative(),
  speedKmh: z.number().nonnegative(),
});

const sampleSchema = z.object({
  // The app validates the other fields of a frame itself, one by one.
  frame: z.looseObject({ t: z.number().min(0).max(MAX_TIME_S) }),
  position: coordinateSchema.nullish(),
});

const replayFileSchema = z.object({
  batteryCapacityKWh: z.number().positive(),
  modelTable: z
    .array(rowSchema)
    .refine(
      (rows) => rows.some((row) => row.powerKW > 0 && row.speedKmh > 0),
      "Expected a row with power and speed",
    )
    .transform((rows) => rows.sort((first, second) => first.throttlePct - second.throttlePct)),
  outings: z.array(z.object({ samples: z.array(sampleSchema) })),
});

function convertToTimedSample({ frame, position }: z.infer<typeof sampleSchema>): TimedSample {
  const timeMs = frame.t * 1000;
  if (!position) return { timeMs, frame, position: null };
  const { lat, lon } = position;
  return {
    timeMs,
    frame,
    position: { lat, lon, timestampMs: timeMs, accuracyM: null, speedKmh: null, courseDeg: null },
  };
}

/** Replays the text of a recording. Throws an error that names the first invalid field. */
export function replayFile(text: string): ReplayResult {
  const { data, error } = replayFileSchema.safeParse(JSON.parse(text));
  if (error) throw new Error(z.prettifyError({ issues: error.issues.slice(0, 1) }));
  return replayOutings(
    data,
    data.outings.map((outing) => outing.samples.map(convertToTimedSample)),
  );
}
