import * as z from "zod";
import { userSchema } from "./account";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const INVALID_EMAIL_MESSAGE = "Enter an e-mail address such as name@example.com.";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .regex(z.regexes.email, INVALID_EMAIL_MESSAGE);

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^\d{6}$/, "Enter the six digits from the e-mail."),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
