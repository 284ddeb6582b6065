import * as z from "zod";

const MAX_QUOTED_LENGTH = 60;

/** Accepts a decimal point or a decimal comma. Coordinates have no thousands separator to mistake it for. */
export const degreesTextSchema = z
  .string()
  .trim()
  .transform((text) => text.replace(",", ".").replace("−", "-"))
  .pipe(z.string().regex(/^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i, "expected decimal degrees"))
  .transform(Number);

/** Throws an error that names `location`, the field and its value. */
export function parseRecord<T>(schema: z.ZodType<T>, input: unknown, location: string): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = schema.safeParse(input, { reportInput: true }).error?.issues ?? [];
  const field = issue?.path.join(".") || "the record";
  const value = JSON.stringify(issue?.input)?.slice(0, MAX_QUOTED_LENGTH) ?? "missing";
  throw new Error(`${location}: ${field} is ${value}: ${issue?.message}`);
}
