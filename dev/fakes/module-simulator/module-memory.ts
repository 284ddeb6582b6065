import * as z from "zod";
import { createEmitter } from "@/domain/emitter";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { SimulatedModule } from "./simulated-modules";

const moduleStateSchema = z.object({
  /** One for each paired phone, oldest first. */
  secrets: z.array(z.string()),
  wrongCodeCount: z.number(),
  lockedUntilMs: z.number(),
  controlFw: z.string(),
  moduleFw: z.string(),
});

const statesByBleIdSchema = z.record(z.string(), moduleStateSchema);

export type ModuleState = z.infer<typeof moduleStateSchema>;

/** What the modules keep in flash memory. */
export interface ModuleMemory {
  getState(module: SimulatedModule): ModuleState;
  updateState(module: SimulatedModule, changes: Partial<ModuleState>): void;
  exportState(): string;
  restoreState(json: string): void;
  onStateChange(listener: Listener<void>): Unsubscribe;
}

export function createModuleMemory(): ModuleMemory {
  const stateChanges = createEmitter();
  let statesByBleId: Record<string, ModuleState> = {};

  function getState({ bleId, controlFw, moduleFw }: SimulatedModule): ModuleState {
    return statesByBleId[bleId] ?? { secrets: [], wrongCodeCount: 0, lockedUntilMs: 0, controlFw, moduleFw };
  }

  return {
    getState,
    updateState(module, changes) {
      statesByBleId[module.bleId] = { ...getState(module), ...changes };
      stateChanges.emit();
    },
    exportState: () => JSON.stringify(statesByBleId),
    restoreState(json) {
      statesByBleId = statesByBleIdSchema.parse(JSON.parse(json));
    },
    onStateChange: stateChanges.subscribe,
  };
}
