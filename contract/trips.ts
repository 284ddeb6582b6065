import * as z from "zod";
import { coordinateSchema, nameSchema, timestampSchema } from "./fields";
import { LIMITS } from "./limits";
import { type SyncedCollectionDefinition, syncedRecordSchema } from "./sync";

export const tripSchema = syncedRecordSchema.extend({
  name: nameSchema,
  waypoints: z
    .array(coordinateSchema)
    .min(1, "A trip needs a waypoint.")
    .max(LIMITS.pointsPerRoute, `A trip can have up to ${LIMITS.pointsPerRoute} waypoints.`),
  distanceKm: z.number().nonnegative(),
  estKWh: z.number().nonnegative(),
  /** Absent where the model's planning speed applies. */
  planningSpeedKmh: z.number().positive().optional(),
  createdAt: timestampSchema,
});
export type Trip = z.infer<typeof tripSchema>;

export const tripCollection: SyncedCollectionDefinition<Trip> = {
  name: "trips",
  schema: tripSchema,
  maxCount: LIMITS.trips,
  limitMessage: `You can keep up to ${LIMITS.trips} trips. Delete one first.`,
};
