import { randomBytes } from "node:crypto";
import type { Session } from "@leeway/contract/auth";
import type { StoredUser } from "../account/repository";
import { serializeUser } from "../account/users";
import { createSessionEndedError } from "../http/api-error";
import { computeSha256 } from "../sha256";
import type { SessionRepository, StoredSession } from "./repository";

const DAY_MS = 86_400_000;

/** A year, because boats are laid up for the winter. */
export const MAX_IDLE_MS = 365 * DAY_MS;

export async function startSession(sessions: SessionRepository, user: StoredUser): Promise<Session> {
  const token = randomBytes(32).toString("base64url");
  await sessions.insert({
    tokenHash: computeSha256(token),
    userId: user.id,
    lastUsedAt: new Date().toISOString(),
  });
  return { token, user: serializeUser(user) };
}

/** Returns the session of `token` and extends it, or throws a 401 error. */
export async function resumeSession(
  sessions: SessionRepository,
  token: string | undefined,
): Promise<StoredSession> {
  const session = token ? await sessions.find(computeSha256(token)) : undefined;
  if (!session) throw createSessionEndedError();
  const idleMs = Date.now() - Date.parse(session.lastUsedAt);
  if (idleMs > MAX_IDLE_MS) throw createSessionEndedError();
  // At most one write a day keeps reads free of writes.
  if (idleMs > DAY_MS) await sessions.setLastUsedAt(session.tokenHash, new Date().toISOString());
  return session;
}
