import { ModuleLinkError } from "@/domain/module/link-error";
import type { GattClient, GattConnection } from "@/domain/ports/gatt-client";
import type { Listener } from "@/domain/ports/subscription";
import { createBleAdapter } from "@/infrastructure/ble/ble-adapter";
import { type BleConnection, openBleConnection } from "@/infrastructure/ble/ble-connection";
import { throwLinkError } from "@/infrastructure/ble/ble-errors";
import { requestPermissions } from "@/infrastructure/ble/ble-permissions";
import { createBleScanner } from "@/infrastructure/ble/ble-scanner";

interface BlePlxOptions {
  /** Read once, at the first use of Bluetooth. True lets iOS relaunch the app for the module's events. */
  isModulePaired(): boolean;
}

export function createBlePlxGattClient({ isModulePaired }: BlePlxOptions): GattClient {
  const adapter = createBleAdapter(isModulePaired);
  let current: { connection: BleConnection; onLost: Listener<void> } | null = null;
  let previousClosure = Promise.resolve();
  let attemptNumber = 0;

  function disconnectDevice(): Promise<void> {
    attemptNumber++;
    if (current) previousClosure = current.connection.close();
    current = null;
    return previousClosure;
  }

  function handleLoss(): void {
    if (!current) return;
    const { onLost } = current;
    void disconnectDevice();
    onLost();
  }

  async function connectDevice(bleId: string, onLost: Listener<void>): Promise<GattConnection> {
    const closure = disconnectDevice();
    const ownAttemptNumber = attemptNumber;
    await closure;
    const manager = await adapter.getReadyManager("connect").catch(throwLinkError);
    if (attemptNumber !== ownAttemptNumber) throw new ModuleLinkError("cancelled");
    const connection = openBleConnection(manager, bleId, handleLoss);
    current = { connection, onLost };
    try {
      return await connection.opened;
    } catch (error) {
      if (attemptNumber === ownAttemptNumber) void disconnectDevice();
      throw error;
    }
  }

  // iOS sends no disconnection event when Bluetooth is switched off.
  adapter.onStateChange((state) => {
    if (state !== "ready") handleLoss();
  });

  return {
    requestAccess: () =>
      requestPermissions()
        .then(() => adapter.getState("scan"))
        .catch(throwLinkError),
    onBluetoothState: adapter.onStateChange,
    scan: createBleScanner(adapter),
    connect: connectDevice,
    disconnect: disconnectDevice,
  };
}
