import { vi } from "vitest";
import { launchPhone } from "./test-phone";

/** The simulator connects in 100 ms and sends its first frame 1 s later. */
export const FIRST_FRAME_DELAY_MS = 1_100;

/** For Vitest with fake timers: signed in, with a paired outboard whose first frame has arrived. */
export async function launchConnectedPhone(frame = {}) {
  const phone = await launchPhone({ permissions: { notifications: "granted" } });
  phone.simulator.overrideFrame(frame);
  await phone.signIn();
  const outboard = await phone.addPairedOutboard();
  await vi.advanceTimersByTimeAsync(FIRST_FRAME_DELAY_MS);
  return { ...phone, outboard };
}
