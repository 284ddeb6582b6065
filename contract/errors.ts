import * as z from "zod";

/** The body of every error response. `message` is fit to show to the user. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
