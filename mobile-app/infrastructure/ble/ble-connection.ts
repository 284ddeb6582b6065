import { fromByteArray, toByteArray } from "base64-js";
import { Platform } from "react-native";
import { BleErrorCode, type BleManager, type Device, type Subscription } from "react-native-ble-plx";
import { ModuleLinkError } from "@/domain/module/link-error";
import { PREFERRED_MTU, SERVICE_UUID } from "@/domain/module/protocol";
import type { GattConnection } from "@/domain/ports/gatt-client";
import type { Listener } from "@/domain/ports/subscription";
import { throwLinkError } from "@/infrastructure/ble/ble-errors";

/** Without a timeout, an attempt on iOS stays pending indefinitely. */
const CONNECTION_OPTIONS = { requestMTU: PREFERRED_MTU, timeout: 10_000 };

export interface BleConnection {
  opened: Promise<GattConnection>;
  /** Resolves when the device is free for another attempt. Never rejects. */
  close(): Promise<void>;
}

/** Connects by id. `onLost` can be called more than once, but not after `close`. */
export function openBleConnection(manager: BleManager, bleId: string, onLost: Listener<void>): BleConnection {
  const subscriptions: Subscription[] = [];
  const connectedDevice = manager.connectToDevice(bleId, CONNECTION_OPTIONS);
  let isConnecting = true;
  let isClosed = false;

  function reportLoss(): void {
    if (!isClosed) onLost();
  }

  // The event has no error and no attempt number, and also follows an earlier, cancelled connection.
  async function handleDisconnectionEvent(): Promise<void> {
    const isConnected = await manager.isDeviceConnected(bleId).catch(() => false);
    if (!isConnected) reportLoss();
  }

  // iOS negotiates the MTU itself, and reports it reliably only after discovery.
  async function readMtu(device: Device): Promise<number> {
    return Platform.OS === "ios" ? (await manager.requestMTUForDevice(bleId, PREFERRED_MTU)).mtu : device.mtu;
  }

  function throwIfClosed(): void {
    if (isClosed) throw new ModuleLinkError("cancelled");
  }

  function monitorCharacteristic(characteristic: string, onPacket: Listener<Uint8Array>): void {
    subscriptions.push(
      manager.monitorCharacteristicForDevice(bleId, SERVICE_UUID, characteristic, (error, notification) => {
        if (error && error.errorCode !== BleErrorCode.OperationCancelled) reportLoss();
        if (notification?.value && !isClosed) onPacket(toByteArray(notification.value));
      }),
    );
  }

  async function prepareConnection(): Promise<GattConnection> {
    const device = await connectedDevice;
    isConnecting = false;
    throwIfClosed();
    subscriptions.push(manager.onDeviceDisconnected(bleId, handleDisconnectionEvent));
    await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
    const mtu = await readMtu(device);
    throwIfClosed();
    return { mtu, monitor: monitorCharacteristic, ...createCharacteristicAccess(manager, bleId) };
  }

  // The library rejects when the device is not connected.
  async function cancelConnection(): Promise<void> {
    await manager.cancelDeviceConnection(bleId).catch(() => {});
  }

  async function closeConnection(): Promise<void> {
    const wasConnecting = isConnecting;
    isClosed = true;
    for (const subscription of subscriptions) subscription.remove();
    await cancelConnection();
    // On Android the native attempt starts after an asynchronous check, so it can miss the first cancellation.
    if (wasConnecting) await connectedDevice.then(cancelConnection, () => {});
  }

  return { opened: prepareConnection().catch(throwLinkError), close: closeConnection };
}

function createCharacteristicAccess(
  manager: BleManager,
  bleId: string,
): Omit<GattConnection, "mtu" | "monitor"> {
  return {
    async read(characteristic) {
      const { value } = await manager
        .readCharacteristicForDevice(bleId, SERVICE_UUID, characteristic)
        .catch(throwLinkError);
      return toByteArray(value ?? "");
    },
    async write(characteristic, packet) {
      await manager
        .writeCharacteristicWithResponseForDevice(bleId, SERVICE_UUID, characteristic, fromByteArray(packet))
        .catch(throwLinkError);
    },
    async writeWithoutResponse(characteristic, packet) {
      await manager
        .writeCharacteristicWithoutResponseForDevice(
          bleId,
          SERVICE_UUID,
          characteristic,
          fromByteArray(packet),
        )
        .catch(throwLinkError);
    },
  };
}
