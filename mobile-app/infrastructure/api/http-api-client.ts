import { errorBodySchema } from "@leeway/contract/errors";
import { LIST_CHANGES } from "@leeway/contract/sync";
import { RequestError } from "@/domain/api/request-error";
import type { ApiClient, ApiRequest, ApiResponse } from "@/domain/ports/api-client";
import { rejectOnAbort } from "@/infrastructure/reject-on-abort";

const TIMEOUT_MS = 10_000;

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

function buildHeaders({ body, token, etag }: ApiRequest): Record<string, string> {
  return {
    ...(body !== undefined && { "content-type": "application/json" }),
    ...(token && { authorization: `Bearer ${token}` }),
    ...(etag && { "if-none-match": etag, "a-im": LIST_CHANGES.manipulation }),
  };
}

function parseBody(text: string): unknown {
  try {
    return text === "" ? undefined : JSON.parse(text);
  } catch {
    throw new RequestError({ kind: "invalidResponse" });
  }
}

function convertResponse({ ok, status, headers }: Response, text: string): ApiResponse {
  const body = parseBody(text);
  if (ok || status === 304) return { status, body, etag: headers.get("etag") };
  const { data: errorBody } = errorBodySchema.safeParse(body);
  throw new RequestError(errorBody ? { kind: "refused", status, ...errorBody } : { kind: "invalidResponse" });
}

export function createHttpApiClient(baseUrl: string, fetch: Fetch): ApiClient {
  const getUrl = (path: string): string => `${baseUrl.replace(/\/$/, "")}${path}`;

  async function exchangeRequest(request: ApiRequest): Promise<[Response, string]> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, TIMEOUT_MS);

    async function receiveResponse(): Promise<[Response, string]> {
      const response = await fetch(getUrl(request.path), {
        method: request.method,
        headers: buildHeaders(request),
        body: JSON.stringify(request.body),
        signal: controller.signal,
      });
      if (request.bodyTimeoutMs !== undefined) {
        clearTimeout(timer);
        timer = setTimeout(abortRequest, request.bodyTimeoutMs);
      }
      return [response, await response.text()];
    }

    try {
      return await Promise.race([rejectOnAbort(controller.signal), receiveResponse()]);
    } catch {
      throw new RequestError({ kind: controller.signal.aborted ? "timeout" : "offline" });
    } finally {
      clearTimeout(timer);
    }
  }

  return { getUrl, send: async (request) => convertResponse(...(await exchangeRequest(request))) };
}
