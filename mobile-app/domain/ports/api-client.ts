export interface ApiRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: unknown;
  token?: string;
  /** Of the phone's copy of a list. The answer is then 304, or can hold only the changes. */
  etag?: string;
  /** For a large response: once its headers have arrived, this replaces the 10 s timeout. */
  bodyTimeoutMs?: number;
}

export interface ApiResponse {
  status: number;
  body: unknown;
  etag: string | null;
}

export interface ApiClient {
  /** Resolves for 2xx and 304, and otherwise rejects with `RequestError`. */
  send(request: ApiRequest): Promise<ApiResponse>;
  getUrl(path: string): string;
}
