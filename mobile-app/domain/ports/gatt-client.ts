import type { BluetoothState, DiscoveredModule } from "@/domain/ports/module-link";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";

/** An open connection to the module's service. Characteristics are named by UUID. */
export interface GattConnection {
  /** The negotiated ATT MTU in bytes. Writes are not split: see `getMaxPacketBytes`. */
  mtu: number;
  read(characteristic: string): Promise<Uint8Array>;
  /** Resolves when the module has acknowledged the write. */
  write(characteristic: string, packet: Uint8Array): Promise<void>;
  /** Resolves when the phone has queued the write, which may still be dropped. */
  writeWithoutResponse(characteristic: string, packet: Uint8Array): Promise<void>;
  /** Delivers notifications until the connection ends. */
  monitor(characteristic: string, onPacket: Listener<Uint8Array>): void;
}

/** The phone's Bluetooth adapter, with one connection at a time. Methods reject with `ModuleLinkError`. */
export interface GattClient {
  /** Asks for the permission if necessary, and resolves once the adapter's state is known. */
  requestAccess(): Promise<BluetoothState>;
  /** Reports changes, without asking for the permission. */
  onBluetoothState(listener: Listener<BluetoothState>): Unsubscribe;
  scan(onModule: Listener<DiscoveredModule>, onError: Listener<Error>): Unsubscribe;
  /** Ends any earlier connection or attempt. `onLost` is called at most once, and never for `disconnect`. */
  connect(bleId: string, onLost: Listener<void>): Promise<GattConnection>;
  /** Also cancels a pending attempt. Never rejects. */
  disconnect(): Promise<void>;
}
