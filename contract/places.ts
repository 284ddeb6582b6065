import * as z from "zod";
import { coordinateSchema } from "./fields";

export const MAX_PLACE_QUERY_LENGTH = 200;

/** The error code of `GET /dealers?place=` when no place matches. */
export const PLACE_NOT_FOUND_CODE = "place_not_found";

/** `region` and `country` are names to show; each is an empty string where it is unknown. */
export const placeSchema = coordinateSchema.extend({
  id: z.string(),
  name: z.string(),
  region: z.string(),
  country: z.string(),
  countryCode: z.string(),
  population: z.number(),
});
export type Place = z.infer<typeof placeSchema>;
