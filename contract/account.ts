import * as z from "zod";
import { dealerSchema } from "./dealers";
import { createTextSchema, idSchema, timestampSchema } from "./fields";
import { LIMITS } from "./limits";

export const unitSystemSchema = z.enum(["metric", "imperial", "nautical"]);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const accountSettingsSchema = z.object({
  displayName: createTextSchema(LIMITS.nameLength),
  units: unitSystemSchema,
  /** A copy, so that it outlives the dealer's removal from the directory. */
  preferredDealer: dealerSchema.nullable(),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

export const userSchema = accountSettingsSchema.extend({
  id: idSchema,
  email: z.string(),
  preferredDealerId: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const accountPatchSchema = accountSettingsSchema.extend({ updatedAt: timestampSchema }).partial();
export type AccountPatch = z.infer<typeof accountPatchSchema>;
