import { MAX_IDLE_MS } from "./auth/sessions";
import type { Repositories } from "./repositories";

/** Every read checks the expiry itself, so this only frees storage. */
export async function purgeExpiredRows({ sessions, signInCodes, passkeys }: Repositories): Promise<void> {
  const now = new Date().toISOString();
  await sessions.deleteUnusedSince(new Date(Date.now() - MAX_IDLE_MS).toISOString());
  await signInCodes.deleteExpired(now);
  await passkeys.deleteExpiredChallenges(now);
}
