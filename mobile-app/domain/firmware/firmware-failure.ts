import { PRECONDITION_NAMES } from "@/domain/firmware/preconditions";

export const FIRMWARE_FAILURES = [
  // A precondition that stopped holding after the job had started.
  ...PRECONDITION_NAMES,
  "offline",
  "downloadFailed",
  "sessionEnded",
  "storageFull",
  "hashMismatch",
  "superseded",
  "timeout",
  "imageRejected",
  "cancelled",
  /** The app was killed, or another user's data was opened. */
  "interrupted",
  /** The module restarted with a version other than the image's. */
  "notInstalled",
  "unknown",
] as const;
export type FirmwareFailure = (typeof FIRMWARE_FAILURES)[number];

export class FirmwareError extends Error {
  constructor(readonly failure: FirmwareFailure) {
    super(`firmware update failed: ${failure}`);
  }
}

export function getFirmwareFailure(error: unknown): FirmwareFailure {
  return error instanceof FirmwareError ? error.failure : "unknown";
}
