import { PREFERRED_MTU } from "@/domain/module/protocol";
import type { ModuleCredentials } from "@/domain/ports/module-link";
import { createModuleMemory, type ModuleMemory, type ModuleState } from "./module-memory";
import { addPairing } from "./pairing";
import { SIMULATED_MODULES, type SimulatedModule } from "./simulated-modules";
import { createSimulatedRadio, type SimulatedRadio } from "./simulated-radio";
import type { Simulation, TrafficCounts } from "./simulation";
import { createTelemetrySource, type FrameFields, type TelemetryControls } from "./telemetry-source";

export { SIMULATED_MODULES };

type FirmwareVersions = Pick<ModuleState, "controlFw" | "moduleFw">;

/** Where `module` is optional, it defaults to the first of `SIMULATED_MODULES`. */
export interface ModuleSimulator
  extends SimulatedRadio,
    TelemetryControls,
    Pick<ModuleMemory, "exportState" | "restoreState" | "onStateChange"> {
  /** Applies from the next connection. */
  setMtu(mtu: number): void;
  /** Null, the default, transfers an image without any timer. */
  setTransferRate(bytesPerSecond: number | null): void;
  /** Drops the connection once, when a transfer reaches `percent`. */
  failTransferAt(percent: number | null): void;
  rejectNextImage(): void;
  /** The next image is accepted, but the module restarts with its old firmware. */
  failNextBoot(): void;
  getVersions(module?: SimulatedModule): FirmwareVersions;
  setVersions(versions: Partial<FirmwareVersions>, module?: SimulatedModule): void;
  /** Pairs a phone without a connection. */
  addPairing(module?: SimulatedModule): ModuleCredentials;
  clearPairings(module?: SimulatedModule): void;
  getPairingCount(module?: SimulatedModule): number;
  getTraffic(): TrafficCounts;
}

export function createModuleSimulator({ readFrame }: { readFrame: () => FrameFields }): ModuleSimulator {
  const [defaultModule] = SIMULATED_MODULES;
  const simulation: Simulation = {
    memory: createModuleMemory(),
    telemetry: createTelemetrySource(readFrame),
    traffic: { connectionCount: 0, writtenByteCount: 0, roundTripCount: 0 },
    faults: { disconnectAtPercent: null, rejectsImage: false, failsToBoot: false },
    mtu: PREFERRED_MTU,
    transferBytesPerSecond: null,
  };
  const { memory, telemetry, traffic, faults } = simulation;

  return {
    ...createSimulatedRadio(simulation),
    ...telemetry.controls,
    exportState: memory.exportState,
    restoreState: memory.restoreState,
    onStateChange: memory.onStateChange,
    setMtu(mtu) {
      simulation.mtu = mtu;
    },
    setTransferRate(bytesPerSecond) {
      simulation.transferBytesPerSecond = bytesPerSecond;
    },
    failTransferAt(percent) {
      faults.disconnectAtPercent = percent;
    },
    rejectNextImage() {
      faults.rejectsImage = true;
    },
    failNextBoot() {
      faults.failsToBoot = true;
    },
    getVersions(module = defaultModule) {
      const { controlFw, moduleFw } = memory.getState(module);
      return { controlFw, moduleFw };
    },
    setVersions: (versions, module = defaultModule) => memory.updateState(module, versions),
    addPairing: (module = defaultModule) => ({ bleId: module.bleId, secret: addPairing(memory, module) }),
    clearPairings: (module = defaultModule) => memory.updateState(module, { secrets: [] }),
    getPairingCount: (module = defaultModule) => memory.getState(module).secrets.length,
    getTraffic: () => ({ ...traffic }),
  };
}
