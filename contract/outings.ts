import * as z from "zod";
import { createTextSchema, idSchema, timestampSchema } from "./fields";
import { LIMITS } from "./limits";
import { type SyncedCollectionDefinition, syncedRecordSchema } from "./sync";

export const MAX_OUTING_ALARM_COUNT = 50;
export const MAX_SPEED_POWER_BIN_COUNT = 96;
export const COURSE_SECTOR_COUNT = 12;
/** At five decimals, an encoded latitude or longitude takes at most six characters. */
const MAX_POLYLINE_LENGTH = LIMITS.pointsPerRoute * 12;

/** Steady running on one course at one power level. */
const speedPowerBinSchema = z.object({
  /** The course over ground in steps of 30°, clockwise from north. */
  sector: z
    .int()
    .min(0)
    .max(COURSE_SECTOR_COUNT - 1),
  durationS: z.number().positive(),
  powerKW: z.number().positive(),
  speedKmh: z.number().nonnegative(),
});
export type SpeedPowerBin = z.infer<typeof speedPowerBinSchema>;

export const outingAlarmSchema = z.object({ code: createTextSchema(32), raisedAt: timestampSchema });
export type OutingAlarm = z.infer<typeof outingAlarmSchema>;

export const outingSchema = syncedRecordSchema.extend({
  /** The product may have been deleted since. */
  productId: idSchema,
  model: createTextSchema(LIMITS.nameLength),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  poweredDurationS: z.number().nonnegative(),
  distanceKm: z.number().nonnegative(),
  energyKWh: z.number().nonnegative(),
  maxSpeedKmh: z.number().nonnegative(),
  /** The first occurrence of each code. */
  alarms: z.array(outingAlarmSchema).max(MAX_OUTING_ALARM_COUNT),
  /** The simplified track as an encoded polyline; empty if the phone had no position. */
  track: z
    .string()
    .max(MAX_POLYLINE_LENGTH)
    .regex(/^[?-~]*$/, "The track is not an encoded polyline."),
  /** The points of `track` that follow a gap in the recording. */
  gapIndexes: z
    .array(
      z
        .int()
        .min(1)
        .max(LIMITS.pointsPerRoute - 1),
    )
    .max(LIMITS.pointsPerRoute),
  /** It ended near its start, so current and wind cancel between its courses. */
  isRoundTrip: z.boolean(),
  hasEndedAtReturnPoint: z.boolean(),
  speedPowerBins: z.array(speedPowerBinSchema).max(MAX_SPEED_POWER_BIN_COUNT),
});
export type Outing = z.infer<typeof outingSchema>;

export const outingCollection: SyncedCollectionDefinition<Outing> = {
  name: "outings",
  schema: outingSchema,
  maxCount: LIMITS.outings,
  limitMessage: `The logbook holds up to ${LIMITS.outings} outings. Delete one first.`,
};
