import type { DownloadFailure, DownloadRequest } from "@/domain/ports/file-store";
import { rejectOnAbort } from "@/infrastructure/reject-on-abort";

const STALL_TIMEOUT_MS = 10_000;

export type FetchFunction = (
  url: string,
  init: { headers?: Record<string, string>; signal: AbortSignal },
) => Promise<Response>;

type FetchBytesResult = { type: "received"; bytes: Uint8Array } | DownloadFailure;

/** Buffers the whole body, so that a failed transfer writes nothing. The largest download is a firmware image. */
export async function fetchBytes(fetch: FetchFunction, request: DownloadRequest): Promise<FetchBytesResult> {
  if (request.signal?.aborted) return { type: "cancelled" };

  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  request.signal?.addEventListener("abort", abortTransfer);

  async function receiveBytes(): Promise<FetchBytesResult> {
    const response = await fetch(request.url, { headers: request.headers, signal: controller.signal });
    if (!response.ok) return { type: "refused", status: response.status };

    const totalByteCount = Number(response.headers.get("Content-Length")) || null;
    const bytes = await readBody(response, controller.signal, (receivedByteCount) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
      request.onProgress?.(receivedByteCount, totalByteCount);
    });
    return { type: "received", bytes };
  }

  try {
    return await Promise.race([rejectOnAbort(controller.signal), receiveBytes()]);
  } catch {
    if (request.signal?.aborted) return { type: "cancelled" };
    return { type: controller.signal.aborted ? "timedOut" : "unreachable" };
  } finally {
    clearTimeout(stallTimer);
    request.signal?.removeEventListener("abort", abortTransfer);
  }
}

async function readBody(
  response: Response,
  signal: AbortSignal,
  onChunk: (receivedByteCount: number) => void,
): Promise<Uint8Array> {
  if (!response.body) return new Uint8Array();

  const reader = response.body.getReader();
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
    chunks.push({ offset: byteCount, bytes: chunk.value });
    byteCount += chunk.value.length;
    onChunk(byteCount);
  }

  const body = new Uint8Array(byteCount);
  for (const { offset, bytes } of chunks) body.set(bytes, offset);
  return body;
}
