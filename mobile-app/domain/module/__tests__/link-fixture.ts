import { vi } from "vitest";
import { getLinkFailureReason } from "@/domain/module/link-error";
import { createModuleLink } from "@/domain/module/module-link";
import type { GattConnection } from "@/domain/ports/gatt-client";
import type { TelemetrySample } from "@/domain/telemetry/sample";
import {
  createModuleSimulator,
  SIMULATED_MODULES,
} from "../../../../dev/fakes/module-simulator/module-simulator";

export const [NEAR_MODULE, FAR_MODULE] = SIMULATED_MODULES;

/** Returns the methods to replace in a simulated connection. */
export type ConnectionOverride = (connection: GattConnection) => Partial<GattConnection>;

export function createLinkFixture(overrideConnection?: ConnectionOverride) {
  const simulator = createModuleSimulator({ readFrame: () => ({ soc: 78, kwh: 4.1, thr: 0, kw: 0 }) });
  const link = createModuleLink({
    ...simulator.gattClient,
    async connect(bleId, onLost) {
      const connection = await simulator.gattClient.connect(bleId, onLost);
      return { ...connection, ...overrideConnection?.(connection) };
    },
  });
  const samples: TelemetrySample[] = [];
  const onConnectionLost = vi.fn();
  link.onFrame((sample) => samples.push(sample));
  link.onConnectionLost(onConnectionLost);
  return { simulator, link, samples, onConnectionLost };
}

export async function createConnectedFixture(overrideConnection?: ConnectionOverride) {
  const fixture = createLinkFixture(overrideConnection);
  const credentials = fixture.simulator.addPairing();
  await waitForResult(fixture.link.connect(credentials));
  return { ...fixture, credentials };
}

export async function waitForResult<T>(operation: Promise<T>, durationMs = 200) {
  const [result] = await Promise.all([operation, vi.advanceTimersByTimeAsync(durationMs)]);
  return result;
}

export function waitForFailureReason(operation: Promise<unknown>, durationMs = 200) {
  return waitForResult(
    operation.then(() => null, getLinkFailureReason),
    durationMs,
  );
}

export const encodeText = (text: string) => new TextEncoder().encode(text);
