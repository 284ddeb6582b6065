import * as z from "zod";
import { coordinateSchema, createTextSchema } from "./fields";

/** `phone`, `email` and `address` are empty strings where the dealer has none. */
export const dealerSchema = coordinateSchema.extend({
  id: createTextSchema(100, "Enter an id."),
  name: createTextSchema(200, "Enter a name."),
  phone: createTextSchema(50),
  email: createTextSchema(254),
  address: createTextSchema(300),
});
export type Dealer = z.infer<typeof dealerSchema>;

export const nearbyDealerSchema = dealerSchema.extend({ distanceKm: z.number() });
export type NearbyDealer = z.infer<typeof nearbyDealerSchema>;

/** `GET /dealers` returns this many at most, however far away they are. */
export const MAX_NEARBY_DEALERS = 25;
