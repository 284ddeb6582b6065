import * as z from "zod";

export const northReferenceSchema = z.enum(["magnetic", "true"]);
export type NorthReference = z.infer<typeof northReferenceSchema>;
