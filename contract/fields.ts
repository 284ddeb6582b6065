import * as z from "zod";
import { LIMITS } from "./limits";

/** Matches NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Trimmed user text. `requiredMessage` makes it mandatory and is shown when it is empty. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), "Remove the unsupported characters.");
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

/** In lower case, as PostgreSQL returns it. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 instant in UTC, from 1970 on. */
export const timestampSchema = z.iso
  .datetime()
  .refine((timestamp) => Date.parse(timestamp) >= 0, "Use a date from 1970 on.");

export const nameSchema = createTextSchema(LIMITS.nameLength, "Enter a name.");

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

/** Three numeric parts, such as 2.10.0. */
export const versionSchema = z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, "Use a version such as 2.10.0.");
