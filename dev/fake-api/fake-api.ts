import { createApi } from "@leeway/server/api";
import type { ApiDependencies } from "@leeway/server/dependencies";
import { createSessionEndedError } from "@leeway/server/http/api-error";

export interface FakeApiSwitches {
  delayMs: number;
  /** Answers every request with 503. */
  isFailing: boolean;
  /** Answers every request that carries a token with 401. */
  isUnauthorized: boolean;
}

export interface FakeApi {
  switches: FakeApiSwitches;
  fetch(request: Request): Promise<Response>;
}

/** The real routes behind switches for delay, failure and 401. */
export function createFakeApi(dependencies: ApiDependencies): FakeApi {
  const api = createApi(dependencies);
  const switches: FakeApiSwitches = { delayMs: 0, isFailing: false, isUnauthorized: false };
  const headers = { "access-control-allow-origin": "*" };

  return {
    switches,
    async fetch(request) {
      if (request.method === "OPTIONS") return api.fetch(request);
      if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
      if (switches.isFailing) {
        const message = "Leeway is briefly unavailable. Try again in a moment.";
        return Response.json({ code: "unavailable", message }, { status: 503, headers });
      }
      if (switches.isUnauthorized && request.headers.has("authorization")) {
        const { status, code, message } = createSessionEndedError();
        return Response.json({ code, message }, { status, headers });
      }
      return api.fetch(request);
    },
  };
}
