import type { FirmwareRelease } from "@leeway/contract/firmware";
import { FirmwareError, type FirmwareFailure } from "@/domain/firmware/firmware-failure";
import { getLinkFailureReason, type LinkFailureReason } from "@/domain/module/link-error";
import type { FirmwareTransferOptions, ModuleLink } from "@/domain/ports/module-link";
import type { ConnectionStore } from "@/stores/outboard/connection-store";

const FAILURES_BY_LINK_REASON: Partial<Record<LinkFailureReason, FirmwareFailure>> = {
  throttleActive: "throttle",
  imageRejected: "imageRejected",
  timeout: "timeout",
  unknown: "unknown",
};

/** Transfers the image, and aborts when the throttle leaves zero. Rejects with `FirmwareError`. */
export async function sendImage(
  { moduleLink, connection }: { moduleLink: ModuleLink; connection: ConnectionStore },
  { target, version, sha256 }: FirmwareRelease,
  image: Uint8Array,
  { signal, ...callbacks }: Omit<FirmwareTransferOptions, "version" | "sha256">,
): Promise<void> {
  const transfer = new AbortController();
  const abortTransfer = (): void => transfer.abort();
  if (signal.aborted) abortTransfer();
  signal.addEventListener("abort", abortTransfer);
  const unsubscribe = connection.onSample(({ sample }) => {
    if (sample.throttlePct !== undefined && sample.throttlePct > 0) abortTransfer();
  });

  try {
    await moduleLink.writeFirmware(target, image, { version, sha256, signal: transfer.signal, ...callbacks });
  } catch (error) {
    const reason = getLinkFailureReason(error);
    // The link also reports "cancelled" when the app replaces a silent connection.
    if (reason === "cancelled" && transfer.signal.aborted)
      throw new FirmwareError(signal.aborted ? "cancelled" : "throttle");
    throw new FirmwareError(FAILURES_BY_LINK_REASON[reason] ?? "connection");
  } finally {
    unsubscribe();
  }
}
