import type { Refusal } from "@/domain/module/protocol";
import type { ModuleMemory } from "./module-memory";
import type { SimulatedModule } from "./simulated-modules";

const MAX_WRONG_CODE_COUNT = 5;
const LOCKOUT_MS = 60_000;
const MAX_PAIRED_PHONE_COUNT = 8;
const SECRET_DIGIT_COUNT = 32;

/** Registers a phone and returns its secret. */
export function addPairing(memory: ModuleMemory, module: SimulatedModule): string {
  const digits = Array.from({ length: SECRET_DIGIT_COUNT }, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
  const secret = digits.join("");
  const secrets = [...memory.getState(module).secrets, secret].slice(-MAX_PAIRED_PHONE_COUNT);
  memory.updateState(module, { secrets, wrongCodeCount: 0 });
  return secret;
}

/** Returns null if `code` is accepted. */
export function checkPairingCode(
  memory: ModuleMemory,
  module: SimulatedModule,
  code: string,
): Refusal | null {
  const state = memory.getState(module);
  if (Date.now() < state.lockedUntilMs) return "pairingLocked";
  if (code === module.code) return null;
  const wrongCodeCount = state.wrongCodeCount + 1;
  const excessCount = wrongCodeCount - MAX_WRONG_CODE_COUNT;
  const lockedUntilMs = excessCount < 0 ? 0 : Date.now() + LOCKOUT_MS * Math.min(2 ** excessCount, 60);
  memory.updateState(module, { wrongCodeCount, lockedUntilMs });
  return "wrongCode";
}
