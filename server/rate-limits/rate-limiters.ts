import type { RateLimiterAbstract } from "rate-limiter-flexible";
import { ApiError } from "../http/api-error";
import { computeSha256 } from "../sha256";

const HOUR_S = 3_600;
const DAY_S = 24 * HOUR_S;

export interface RateLimitOptions {
  keyPrefix: string;
  points: number;
  /** In seconds. */
  duration: number;
}

export interface RateLimiter {
  /** Counts one use by `key`, or throws a 429 error. */
  consume(key: string): Promise<void>;
  /** Takes back one use. */
  refund(key: string): Promise<void>;
}

export interface RateLimiters {
  codesPerAddress: RateLimiter;
  failedAttemptsPerAddress: RateLimiter;
  codeRequestsPerIp: RateLimiter;
  passkeyRequestsPerIp: RateLimiter;
  messagesPerUser: RateLimiter;
}

function describeDelay(delayMs: number): string {
  const minuteCount = Math.ceil(delayMs / 60_000);
  if (minuteCount > 90) return `${Math.ceil(minuteCount / 60)} hours`;
  return minuteCount > 1 ? `${minuteCount} minutes` : "a minute";
}

export function createRateLimiters(
  createCounter: (options: RateLimitOptions) => RateLimiterAbstract,
): RateLimiters {
  function createLimiter(keyPrefix: string, points: number, duration: number, reason: string): RateLimiter {
    const counter = createCounter({ keyPrefix, points, duration });
    return {
      async consume(key) {
        const keyHash = computeSha256(key);
        const { consumedPoints, msBeforeNext } = await counter.penalty(keyHash);
        if (consumedPoints <= points) return;
        // A refused use does not count; otherwise it would outlast the refunds of the uses in progress.
        await counter.reward(keyHash);
        throw new ApiError(429, "rate_limited", `${reason} Try again in ${describeDelay(msBeforeNext)}.`);
      },
      async refund(key) {
        await counter.reward(computeSha256(key));
      },
    };
  }

  return {
    codesPerAddress: createLimiter("codes", 5, HOUR_S, "Too many codes were sent to this address."),
    failedAttemptsPerAddress: createLimiter("failures", 20, DAY_S, "Too many wrong codes were entered."),
    // Generous, because a marina or a mobile carrier puts many people behind one address.
    codeRequestsPerIp: createLimiter(
      "code-ip",
      600,
      HOUR_S,
      "Too many sign-in attempts came from your network.",
    ),
    passkeyRequestsPerIp: createLimiter(
      "passkey-ip",
      600,
      HOUR_S,
      "Too many sign-in attempts came from your network.",
    ),
    messagesPerUser: createLimiter("messages", 5, HOUR_S, "You have sent several messages."),
  };
}
