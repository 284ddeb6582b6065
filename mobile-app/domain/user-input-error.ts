import type * as z from "zod";

/** Refused input. `message` is shown to the user. */
export class UserInputError extends Error {}

/** Validates with a schema of the contract, whose messages are written for users. */
export function parseUserInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserInputError(result.error.issues[0]?.message);
  return result.data;
}
