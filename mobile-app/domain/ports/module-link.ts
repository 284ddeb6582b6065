import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { TelemetrySample } from "@/domain/telemetry/sample";

export type BluetoothState = "ready" | "poweredOff" | "permissionDenied" | "locationOff" | "unsupported";

export interface DiscoveredModule {
  bleId: string;
  name: string;
  rssiDbm: number;
}

/** What this phone needs to reconnect without the code. It never leaves the phone. */
export interface ModuleCredentials {
  bleId: string;
  secret: string;
}

export interface ModuleInfo {
  moduleId: string;
  /** Null unless it has three numeric parts. */
  controlFw: string | null;
  moduleFw: string | null;
}

export type FirmwareTarget = "control" | "module";

export interface FirmwareTransferOptions {
  version: string;
  /** In hexadecimal. */
  sha256: string;
  signal: AbortSignal;
  onProgress(acknowledgedByteCount: number): void;
  /** Awaited after the module has verified the image and before it is told to install it. */
  onVerified(): Promise<void>;
}

/** One connection at a time. Methods reject with `ModuleLinkError`. */
export interface ModuleLink {
  /** Asks for the permission if necessary, and resolves once the adapter's state is known. */
  requestAccess(): Promise<BluetoothState>;
  /** Subscribing shows no permission prompt. */
  onBluetoothState(listener: Listener<BluetoothState>): Unsubscribe;
  /** Reports a module again when its signal changes, until unsubscribed. */
  scan(onModule: Listener<DiscoveredModule>, onError: Listener<Error>): Unsubscribe;
  /** Connects with the printed code, and stays connected. Ends any earlier connection or attempt. */
  pair(bleId: string, code: string): Promise<{ credentials: ModuleCredentials; info: ModuleInfo }>;
  /** Connects by id, without scanning. Ends any earlier connection or attempt. */
  connect(credentials: ModuleCredentials): Promise<ModuleInfo>;
  /** Delivers the current connection's valid frames, each once, and only after `pair` or `connect` has resolved. */
  onFrame(listener: Listener<TelemetrySample>): Unsubscribe;
  /** Reports the loss of an established connection, but not a call to `disconnect`. */
  onConnectionLost(listener: Listener<void>): Unsubscribe;
  /** Resolves when the module has accepted the image and is about to restart. */
  writeFirmware(target: FirmwareTarget, image: Uint8Array, options: FirmwareTransferOptions): Promise<void>;
  /** Makes the connected module forget this phone. */
  revokeThisPhone(): Promise<void>;
  /** Makes the connected module forget every other phone. */
  revokeOtherPhones(): Promise<void>;
  /** Also cancels a pending attempt. Never rejects. */
  disconnect(): Promise<void>;
}
