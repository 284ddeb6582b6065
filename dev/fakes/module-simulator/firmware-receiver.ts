import { LIMITS } from "@leeway/contract/limits";
import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";
import { type ControlRequest, decodeOffset, OFFSET_BYTES } from "@/domain/module/protocol";

export type ImageManifest = Extract<ControlRequest, { op: "beginFirmware" }>;

/** One image in the module's spare flash bank. */
export interface FirmwareReceiver {
  manifest: ImageManifest;
  /** Ignores a chunk that is out of order or past the announced size. */
  receiveChunk(packet: Uint8Array): void;
  getReceivedByteCount(): number;
  isImageValid(): boolean;
}

/** Returns null if the image cannot fit. */
export function createFirmwareReceiver(manifest: ImageManifest): FirmwareReceiver | null {
  if (manifest.size < 1 || manifest.size > LIMITS.firmwareImageBytes) return null;
  const hash = sha256.create();
  let receivedByteCount = 0;
  return {
    manifest,
    receiveChunk(packet) {
      const payload = packet.subarray(OFFSET_BYTES);
      if (decodeOffset(packet) !== receivedByteCount) return;
      if (receivedByteCount + payload.length > manifest.size) return;
      hash.update(payload);
      receivedByteCount += payload.length;
    },
    getReceivedByteCount: () => receivedByteCount,
    isImageValid: () =>
      receivedByteCount === manifest.size && bytesToHex(hash.clone().digest()) === manifest.sha256,
  };
}
