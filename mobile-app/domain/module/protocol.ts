import { versionSchema } from "@leeway/contract/fields";
import * as z from "zod";
import type { FirmwareTarget } from "@/domain/ports/module-link";

// The wire format that docs/module-protocol.md describes.

export const SERVICE_UUID = "7c3e0001-5b1d-4f6a-9a52-c8e41d07b3f9";

export const CHARACTERISTICS = {
  control: "7c3e0002-5b1d-4f6a-9a52-c8e41d07b3f9",
  telemetry: "7c3e0003-5b1d-4f6a-9a52-c8e41d07b3f9",
  firmware: "7c3e0004-5b1d-4f6a-9a52-c8e41d07b3f9",
} as const;

export const PREFERRED_MTU = 247;
export const REQUEST_TERMINATOR = "\n";
export const OFFSET_BYTES = 4;

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

export type ControlRequest =
  | { op: "pair"; code: string }
  | { op: "authenticate"; secret: string }
  | { op: "getInfo" }
  | { op: "revokeThisPhone" }
  | { op: "revokeOtherPhones" }
  | { op: "beginFirmware"; target: FirmwareTarget; version: string; size: number; sha256: string }
  | { op: "verifyFirmware" }
  | { op: "installFirmware" }
  | { op: "abortFirmware" };

export const refusalSchema = z.enum([
  "wrongCode",
  "pairingLocked",
  "notPaired",
  "imageRejected",
  "throttleActive",
]);

export type Refusal = z.infer<typeof refusalSchema>;

export const emptyResponseSchema = z.object({});

export const pairResponseSchema = z.object({ secret: z.string().min(1) });

/** A version in another form must not keep the owner from live data. */
const reportedVersionSchema = versionSchema.nullable().catch(null);

export const infoResponseSchema = z.object({
  moduleId: z.string().regex(/^[\w-]{1,64}$/),
  controlFw: reportedVersionSchema,
  moduleFw: reportedVersionSchema,
});

export function getMaxPacketBytes(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
}

export function splitIntoPackets(text: string, mtu: number): Uint8Array[] {
  const bytes = new TextEncoder().encode(text);
  const packetBytes = getMaxPacketBytes(mtu);
  return Array.from({ length: Math.ceil(bytes.length / packetBytes) }, (_, index) =>
    bytes.subarray(index * packetBytes, (index + 1) * packetBytes),
  );
}

/** Returns undefined unless `bytes` is JSON in UTF-8. */
export function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** A firmware chunk, or without `payload` its acknowledgement. */
export function encodeOffsetPacket(offset: number, payload: Uint8Array = new Uint8Array()): Uint8Array {
  const packet = new Uint8Array(OFFSET_BYTES + payload.length);
  new DataView(packet.buffer).setUint32(0, offset, true);
  packet.set(payload, OFFSET_BYTES);
  return packet;
}

/** Returns null if `packet` is too short to hold an offset. */
export function decodeOffset(packet: Uint8Array): number | null {
  if (packet.length < OFFSET_BYTES) return null;
  return new DataView(packet.buffer, packet.byteOffset).getUint32(0, true);
}
