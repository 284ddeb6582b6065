import type * as z from "zod";
import { getRequestFailure, RequestError } from "@/domain/api/request-error";
import type { ApiClient, ApiRequest, ApiResponse } from "@/domain/ports/api-client";

/** The API as the current session sees it. Every method rejects with `RequestError`. */
export interface SessionApi {
  send(request: Omit<ApiRequest, "token">): Promise<ApiResponse>;
  get<T>(path: string, schema: z.ZodType<T>): Promise<T>;
  post<T>(path: string, body: unknown, schema: z.ZodType<T>): Promise<T>;
  /** The address and headers for a file download. */
  describeDownload(path: string): { url: string; headers: Record<string, string> };
  /** Ends the session, for a 401 that a file download received. */
  reportUnauthorized(): void;
}

export function parseResponse<T>({ body }: ApiResponse, schema: z.ZodType<T>): T {
  const result = schema.safeParse(body);
  if (!result.success) throw new RequestError({ kind: "invalidResponse" });
  return result.data;
}

export function createSessionApi(
  apiClient: ApiClient,
  getToken: () => string | undefined,
  reportUnauthorized: () => void,
): SessionApi {
  async function sendRequest(request: Omit<ApiRequest, "token">): Promise<ApiResponse> {
    const token = getToken();
    // The outcome of an earlier session's request must not reach the next user's data.
    const hasSessionEnded = (): boolean => token !== undefined && token !== getToken();
    try {
      const response = await apiClient.send({ ...request, token });
      if (!hasSessionEnded()) return response;
    } catch (error) {
      const failure = getRequestFailure(error);
      const isUnauthorized = failure.kind === "refused" && failure.status === 401;
      if (!isUnauthorized && !hasSessionEnded()) throw error;
      if (token === getToken()) reportUnauthorized();
    }
    throw new RequestError({ kind: "sessionEnded" });
  }

  return {
    send: sendRequest,
    reportUnauthorized,
    get: async (path, schema) => parseResponse(await sendRequest({ method: "GET", path }), schema),
    post: async (path, body, schema) =>
      parseResponse(await sendRequest({ method: "POST", path, body }), schema),
    describeDownload(path) {
      const token = getToken();
      const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
      return { url: apiClient.getUrl(path), headers };
    },
  };
}
