import { randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@leeway/contract/auth";
import type { ApiDependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import { type Mail, RecipientRejectedError } from "../mail/mailer";
import { sendLimitedMail } from "../mail/send-mail";
import { computeSha256 } from "../sha256";

const MAX_ATTEMPT_COUNT = 5;

function hashCode(email: string, code: string): string {
  return computeSha256(`${email}:${code}`);
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Leeway code`,
    text: `Your Leeway sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.\n`,
  };
}

function createExpiredCodeError(): ApiError {
  return new ApiError(400, "code_expired", "This code no longer works. Ask for a new one.");
}

export async function sendSignInCode(
  { repositories, rateLimiters, mailer }: ApiDependencies,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  try {
    await sendLimitedMail(mailer, buildCodeMail(email, code), rateLimiters.codesPerAddress, email);
  } catch (error) {
    if (!(error instanceof ApiError && error.cause instanceof RecipientRejectedError)) throw error;
    throw new ApiError(400, "address_rejected", "We cannot send e-mail to this address. Check its spelling.");
  }
  // Saved after sending, so that a failed mail leaves the previous code valid.
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000).toISOString();
  await repositories.signInCodes.save({ email, codeHash: hashCode(email, code), attemptCount: 0, expiresAt });
}

/** Consumes the code, or throws a 400 or 429 error. */
export async function redeemSignInCode(
  { repositories, rateLimiters }: ApiDependencies,
  email: string,
  code: string,
): Promise<void> {
  // Both counters increase before the comparison, so that concurrent guesses cannot exceed them.
  await rateLimiters.failedAttemptsPerAddress.consume(email);
  const stored = await repositories.signInCodes.countAttempt(email);
  if (!stored || stored.attemptCount > MAX_ATTEMPT_COUNT || Date.parse(stored.expiresAt) <= Date.now()) {
    throw createExpiredCodeError();
  }
  if (stored.codeHash !== hashCode(email, code)) {
    throw new ApiError(400, "wrong_code", "That code is not right. Check the latest e-mail.");
  }
  if (!(await repositories.signInCodes.delete(email, stored.codeHash))) throw createExpiredCodeError();
  await rateLimiters.failedAttemptsPerAddress.refund(email);
}
