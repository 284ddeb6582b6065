import type { KeyValueStorage } from "@/domain/ports/key-value-storage";
import { createModuleSimulator, type ModuleSimulator } from "../fakes/module-simulator/module-simulator";
import { createSimulatedBoat, type SimulatedBoat } from "../simulation/boat";

const MODULE_STATE_KEY = "simulator/modules";
const TRANSFER_BYTES_PER_SECOND = 8_000;

export interface SimulatedOutboard {
  boat: SimulatedBoat;
  simulator: ModuleSimulator;
}

/** A boat that moves in real time, with a module whose pairings survive a reload. */
export function startSimulatedOutboard(storage: KeyValueStorage): SimulatedOutboard {
  const boat = createSimulatedBoat();
  const simulator = createModuleSimulator({ readFrame: () => ({ ...boat.readFrame() }) });
  simulator.setTransferRate(TRANSFER_BYTES_PER_SECOND);
  simulator.onStateChange(() => storage.writeEntries([[MODULE_STATE_KEY, simulator.exportState()]]));
  void storage.readEntries(MODULE_STATE_KEY).then(([entry]) => entry && simulator.restoreState(entry[1]));
  setInterval(() => boat.step(1), 1_000);
  return { boat, simulator };
}
