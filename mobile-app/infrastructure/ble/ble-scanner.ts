import { type BleManager, type Device, ScanMode } from "react-native-ble-plx";
import { SERVICE_UUID } from "@/domain/module/protocol";
import type { GattClient } from "@/domain/ports/gatt-client";
import type { DiscoveredModule } from "@/domain/ports/module-link";
import type { Listener } from "@/domain/ports/subscription";
import type { BleAdapter } from "@/infrastructure/ble/ble-adapter";
import { convertBleError } from "@/infrastructure/ble/ble-errors";

/** iOS reports a device once, without signal updates, unless duplicates are allowed. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
const DEFAULT_MODULE_NAME = "Leeway Link";
/** Advertisements arrive many times a second, and their RSSI jitters by less than this. */
const MIN_RSSI_CHANGE_DB = 5;

export function createBleScanner(adapter: BleAdapter): GattClient["scan"] {
  let stopCurrentScan = (): void => {};

  return (onModule, onError) => {
    const reportDevice = createDeviceReporter(onModule);
    let scanningManager: BleManager | null = null;
    let isStopped = false;

    function stopScan(): void {
      if (isStopped) return;
      isStopped = true;
      scanningManager?.stopDeviceScan().catch(() => {});
    }

    function failScan(error: unknown): void {
      if (isStopped) return;
      stopScan();
      onError(convertBleError(error));
    }

    async function startScan(): Promise<void> {
      const manager = await adapter.getReadyManager("scan");
      if (isStopped) return;
      scanningManager = manager;
      await manager.startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
        if (error) failScan(error);
        if (device) reportDevice(device);
      });
    }

    // Starting a second scan would leak the library's listener for the first.
    stopCurrentScan();
    stopCurrentScan = stopScan;
    startScan().catch(failScan);
    return stopScan;
  };
}

function createDeviceReporter(onModule: Listener<DiscoveredModule>): Listener<Device> {
  const reportedModules = new Map<string, DiscoveredModule>();
  return ({ id, localName, name: cachedName, rssi }) => {
    // iOS reports 127 when it has no measurement.
    if (rssi === null || rssi > 0) return;
    const previous = reportedModules.get(id);
    const name = localName ?? previous?.name ?? cachedName ?? DEFAULT_MODULE_NAME;
    if (previous?.name === name && Math.abs(rssi - previous.rssiDbm) < MIN_RSSI_CHANGE_DB) return;
    const module = { bleId: id, name, rssiDbm: rssi };
    reportedModules.set(id, module);
    onModule(module);
  };
}
