import { coordinateSchema } from "@leeway/contract/fields";
import * as z from "zod";

/** `z.coerce.number()` would read an empty parameter as 0. The digit limits prevent an underflow in SQL. */
const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d{1,30})?(e-?\d{1,2})?$/, "expected a decimal number")
  .transform(Number);

const latSchema = decimalSchema.pipe(coordinateSchema.shape.lat);
const lonSchema = decimalSchema.pipe(coordinateSchema.shape.lon);

export const coordinateQuerySchema = z.object({ lat: latSchema, lon: lonSchema });

export const boundingBoxQuerySchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.tuple([lonSchema, latSchema, lonSchema, latSchema], "expected west,south,east,north"))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, "south is greater than north");
