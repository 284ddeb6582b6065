import type { ContentfulStatusCode } from "hono/utils/http-status";

/** A refusal. `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Also the answer for another user's id, so that ids cannot be probed. */
export function createNotFoundError(): ApiError {
  return new ApiError(404, "not_found", "This item does not exist.");
}

export function createSessionEndedError(): ApiError {
  return new ApiError(401, "session_ended", "Your session has ended. Sign in again.");
}
