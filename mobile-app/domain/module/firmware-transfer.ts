import { ModuleLinkError } from "@/domain/module/link-error";
import type { ModuleSession } from "@/domain/module/module-session";
import { emptyResponseSchema } from "@/domain/module/protocol";
import type { FirmwareTarget, FirmwareTransferOptions } from "@/domain/ports/module-link";

/** Chunks between two acknowledgements. The module buffers this many. */
const WINDOW_CHUNK_COUNT = 16;
const MAX_STALLED_WINDOW_COUNT = 5;

export async function transferFirmware(
  session: ModuleSession,
  target: FirmwareTarget,
  image: Uint8Array,
  options: FirmwareTransferOptions,
): Promise<void> {
  const { version, sha256, signal } = options;
  throwIfAborted(signal);
  await session.sendRequest(
    { op: "beginFirmware", target, version, size: image.length, sha256: sha256.toLowerCase() },
    emptyResponseSchema,
  );
  try {
    await sendImage(session, image, options);
    await session.sendRequest({ op: "verifyFirmware" }, emptyResponseSchema);
    throwIfAborted(signal);
    await options.onVerified();
    throwIfAborted(signal);
    await session.sendRequest({ op: "installFirmware" }, emptyResponseSchema);
  } catch (error) {
    // If the abort cannot be sent, the connection is gone, which also discards the image.
    await session.sendRequest({ op: "abortFirmware" }, emptyResponseSchema).catch(() => {});
    throw error;
  }
}

/** Each window starts at the last acknowledged byte, which repeats any chunk that was dropped. */
async function sendImage(
  session: ModuleSession,
  image: Uint8Array,
  { signal, onProgress }: FirmwareTransferOptions,
): Promise<void> {
  let offset = 0;
  let stalledWindowCount = 0;
  while (offset < image.length) {
    throwIfAborted(signal);
    const acknowledgedByteCount = await sendWindow(session, image, offset);
    stalledWindowCount = acknowledgedByteCount === offset ? stalledWindowCount + 1 : 0;
    if (stalledWindowCount === MAX_STALLED_WINDOW_COUNT) {
      throw new ModuleLinkError("timeout", `firmware transfer stalled at offset=${offset}`);
    }
    offset = acknowledgedByteCount;
    onProgress(offset);
  }
}

async function sendWindow(session: ModuleSession, image: Uint8Array, startOffset: number): Promise<number> {
  const { chunkPayloadBytes } = session;
  const endOffset = Math.min(startOffset + WINDOW_CHUNK_COUNT * chunkPayloadBytes, image.length);
  for (let offset = startOffset; offset < endOffset; offset += chunkPayloadBytes) {
    await session.writeChunk(offset, image.subarray(offset, offset + chunkPayloadBytes));
  }
  const byteCount = await session.readAcknowledgedByteCount();
  if (byteCount === null || byteCount < startOffset || byteCount > endOffset) {
    throw new ModuleLinkError(
      "unknown",
      `acknowledged byteCount=${byteCount} is outside ${startOffset}..${endOffset}`,
    );
  }
  return byteCount;
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new ModuleLinkError("cancelled");
}
