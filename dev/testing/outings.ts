import { buildDemoOutings } from "../simulation/demo-outings";
import { launchPhone, type TestPhone } from "./test-phone";

const ALL_PERMISSIONS = {
  location: "granted",
  backgroundLocation: "granted",
  notifications: "granted",
} as const;

export function launchPermittedPhone(options: Parameters<typeof launchPhone>[0] = {}) {
  return launchPhone({ permissions: ALL_PERMISSIONS, ...options });
}

/** Moves the boat with the phone aboard. `advanceTimers` is the test runner's. */
export function createBoatDriver(advanceTimers: (durationMs: number) => Promise<unknown>) {
  return async function driveBoat({ boat, device }: TestPhone, durationS: number, throttlePct = 42) {
    boat.setThrottle(throttlePct);
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      boat.step(1);
      setTimeout(() => device.emitPosition(boat.getPosition()));
      await advanceTimers(1_000);
    }
  };
}

/** Adds the demo round trips, which are enough for a fit, and returns them oldest first. */
export function addPastOutings({ stores, ports }: TestPhone, productId: string) {
  const outings = buildDemoOutings(productId, ports.createId, Date.now());
  for (const outing of outings) stores.logbook.add(outing);
  return outings;
}
