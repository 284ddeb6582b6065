import { createEmitter } from "@/domain/emitter";
import { ModuleLinkError } from "@/domain/module/link-error";
import type { GattClient, GattConnection } from "@/domain/ports/gatt-client";
import type { BluetoothState, DiscoveredModule } from "@/domain/ports/module-link";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import { createSimulatedConnection, type SimulatedConnection } from "./simulated-connection";
import { SIMULATED_MODULES } from "./simulated-modules";
import type { Simulation } from "./simulation";

const ADVERTISING_INTERVAL_MS = 100;
const CONNECT_TIMEOUT_MS = 10_000;
const RESTART_DELAY_MS = 500;
const BOOT_DURATION_MS = 2_000;

export interface SimulatedRadio {
  gattClient: GattClient;
  setBluetoothState(state: BluetoothState): void;
  /** Out of range, the connection ends, scans find nothing and attempts wait until their timeout. */
  setInRange(isInRange: boolean): void;
  dropConnection(): void;
  isConnected(): boolean;
  /** Sends raw bytes on the telemetry characteristic. */
  notifyPacket(packet: Uint8Array): void;
}

export function createSimulatedRadio(simulation: Simulation): SimulatedRadio {
  const stateChanges = createEmitter<BluetoothState>();
  let bluetoothState: BluetoothState = "ready";
  let isInRange = true;
  let bootedAtMs = 0;
  let active: { connection: SimulatedConnection; onLost: Listener<void> } | null = null;
  let attemptNumber = 0;

  function isAdvertising(): boolean {
    return bluetoothState === "ready" && isInRange && Date.now() >= bootedAtMs;
  }

  function closeConnection(): void {
    attemptNumber++;
    active?.connection.close();
    active = null;
  }

  function dropConnection(): void {
    if (!active) return;
    const { onLost } = active;
    closeConnection();
    onLost();
  }

  function scheduleRestart(): void {
    bootedAtMs = Date.now() + RESTART_DELAY_MS + BOOT_DURATION_MS;
    setTimeout(dropConnection, RESTART_DELAY_MS);
  }

  async function connectModule(bleId: string, onLost: Listener<void>): Promise<GattConnection> {
    closeConnection();
    const ownAttemptNumber = attemptNumber;
    const module = SIMULATED_MODULES.find((candidate) => candidate.bleId === bleId);
    for (let elapsedMs = 0; elapsedMs < CONNECT_TIMEOUT_MS; elapsedMs += ADVERTISING_INTERVAL_MS) {
      if (bluetoothState !== "ready") throw new ModuleLinkError(bluetoothState);
      await new Promise((resolve) => setTimeout(resolve, ADVERTISING_INTERVAL_MS));
      if (attemptNumber !== ownAttemptNumber) throw new ModuleLinkError("cancelled");
      if (!module || !isAdvertising()) continue;
      const connection = createSimulatedConnection(module, simulation, { dropConnection, scheduleRestart });
      active = { connection, onLost };
      simulation.traffic.connectionCount++;
      return connection;
    }
    throw new ModuleLinkError("timeout");
  }

  function startScan(onModule: Listener<DiscoveredModule>, onError: Listener<Error>): Unsubscribe {
    let hasReported = false;
    const timer = setInterval(() => {
      if (bluetoothState !== "ready") {
        clearInterval(timer);
        onError(new ModuleLinkError(bluetoothState));
      } else if (isAdvertising() && !hasReported) {
        hasReported = true;
        for (const { bleId, name, rssiDbm } of SIMULATED_MODULES) onModule({ bleId, name, rssiDbm });
      }
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return {
    gattClient: {
      requestAccess: async () => bluetoothState,
      onBluetoothState: stateChanges.subscribe,
      scan: startScan,
      connect: connectModule,
      disconnect: async () => closeConnection(),
    },
    setBluetoothState(state) {
      bluetoothState = state;
      stateChanges.emit(state);
      if (state !== "ready") dropConnection();
    },
    setInRange(value) {
      isInRange = value;
      if (!isInRange) dropConnection();
    },
    dropConnection,
    isConnected: () => active !== null,
    notifyPacket: (packet) => active?.connection.notifyPacket(packet),
  };
}
