import * as z from "zod";
import { coordinateSchema } from "./fields";

/** `GET /pois` returns this many at most: the dealers, then the points nearest to the centre of the box. */
export const MAX_POIS = 2_500;

export const POI_KINDS = ["restaurant", "ramp", "dealer"] as const;
export type PoiKind = (typeof POI_KINDS)[number];

/** `name` is never empty. The other texts are empty strings where they are unknown. */
export const poiSchema = coordinateSchema.extend({
  id: z.string(),
  kind: z.enum(POI_KINDS),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  /** An http or https URL. */
  website: z.string(),
  /** In OpenStreetMap's notation, such as "Tu-Su 11:00-22:00". */
  openingHours: z.string(),
  /** Such as "Fish, regional". */
  cuisine: z.string(),
  /** Null where it is unknown. */
  hasFee: z.boolean().nullable(),
  /** The dealer's own id if `kind` is "dealer". */
  dealerId: z.string().nullable(),
});
export type Poi = z.infer<typeof poiSchema>;
