export type LinkFailureReason =
  | "poweredOff"
  | "permissionDenied"
  | "locationOff"
  | "unsupported"
  | "wrongCode"
  /** The module pauses pairing after repeated wrong codes. */
  | "pairingLocked"
  /** The module no longer knows this phone's secret. */
  | "notPaired"
  | "timeout"
  | "connectionLost"
  | "cancelled"
  | "imageRejected"
  /** The module refuses a firmware transfer while the throttle is not at zero. */
  | "throttleActive"
  | "unknown";

export class ModuleLinkError extends Error {
  constructor(
    readonly reason: LinkFailureReason,
    message: string = `module link failed: ${reason}`,
  ) {
    super(message);
  }
}

export function getLinkFailureReason(error: unknown): LinkFailureReason {
  return error instanceof ModuleLinkError ? error.reason : "unknown";
}
