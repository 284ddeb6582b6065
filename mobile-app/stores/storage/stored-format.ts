import * as z from "zod";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined if `text` is corrupt, has another format version, or does not match `schema`. */
export function deserializeValue<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}
