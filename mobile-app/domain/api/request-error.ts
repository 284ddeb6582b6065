import type { ErrorBody } from "@leeway/contract/errors";

export type RequestFailure =
  | { kind: "offline" }
  | { kind: "timeout" }
  /** The response is not the API's, as from a proxy or a marina's Wi-Fi login page. */
  | { kind: "invalidResponse" }
  /** The session ended before or during the request. */
  | { kind: "sessionEnded" }
  | ({ kind: "refused"; status: number } & ErrorBody);

export class RequestError extends Error {
  constructor(readonly failure: RequestFailure) {
    super(`request failed: ${JSON.stringify(failure)}`);
  }
}

export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof RequestError ? error.failure : { kind: "invalidResponse" };
}
