import * as z from "zod";
import { idSchema, timestampSchema } from "./fields";
import { LIMITS } from "./limits";
import { type SyncedCollectionDefinition, syncedRecordSchema } from "./sync";

export const outingSchema = syncedRecordSchema.extend({
  productId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  distanceKm: z.number().nonnegative(),
  energyKWh: z.number().nonnegative(),
});
export type Outing = z.infer<typeof outingSchema>;

export const outingCollection: SyncedCollectionDefinition<Outing> = {
  name: "outings",
  schema: outingSchema,
  maxCount: LIMITS.outings,
  limitMessage: `The logbook holds up to ${LIMITS.outings} outings. Delete one first.`,
};
