import { ApiError } from "../http/api-error";
import type { RateLimiter } from "../rate-limits/rate-limiters";
import type { Mail, Mailer } from "./mailer";

/** Sends `mail` within the limit of `key`. A failed mail does not count, and throws a 503 error with its cause. */
export async function sendLimitedMail(
  mailer: Mailer,
  mail: Mail,
  limiter: RateLimiter,
  key: string,
): Promise<void> {
  await limiter.consume(key);
  try {
    await mailer.send(mail);
  } catch (cause) {
    await limiter.refund(key);
    throw new ApiError(503, "mail_unavailable", "The e-mail could not be sent. Try again in a moment.", {
      cause,
    });
  }
}
