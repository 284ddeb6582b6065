import { coordinateSchema, idSchema } from "@leeway/contract/fields";
import { MAX_OUTING_ALARM_COUNT, outingAlarmSchema } from "@leeway/contract/outings";
import * as z from "zod";

const returnPointSchema = z.discriminatedUnion("kind", [
  /** The phone has had no position yet. */
  z.object({ kind: z.literal("unknown") }),
  z.object({ kind: z.literal("one-way") }),
  z.object({ kind: z.literal("point"), coordinate: coordinateSchema, needsConfirmation: z.boolean() }),
]);
export type ReturnPoint = z.infer<typeof returnPointSchema>;

/** The fixed-size part of an outing in progress. */
export const outingSummarySchema = z.object({
  id: idSchema,
  productId: idSchema,
  model: z.string(),
  startedAtMs: z.number(),
  hasStartedUnderWay: z.boolean(),
  returnPoint: returnPointSchema,
  lastFrameAtMs: z.number(),
  wasPowered: z.boolean(),
  /** The end of the last movement under power; idle time counts from here. */
  activeAtMs: z.number(),
  /** The last position at which the phone was known to be aboard. */
  boatPosition: coordinateSchema.extend({ timeMs: z.number() }).nullable(),
  lastRemainingKWh: z.number().nullable(),
  energyKWh: z.number(),
  poweredDurationS: z.number(),
  /** Integrated from the speed, for stretches without positions. */
  loggedDistanceKm: z.number(),
  maxSpeedKmh: z.number(),
  alarms: z.array(outingAlarmSchema).max(MAX_OUTING_ALARM_COUNT),
});
export type OutingSummary = z.infer<typeof outingSummarySchema>;
