import type { User } from "@leeway/contract/account";
import { type Session, sessionSchema } from "@leeway/contract/auth";
import * as z from "zod";
import { createEmitter } from "@/domain/emitter";
import type { Ports } from "@/domain/ports/ports";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { ReadableStore } from "@/stores/readable-store";
import { createSessionApi, type SessionApi } from "@/stores/session/session-api";
import { createTokenRevocation } from "@/stores/session/token-revocation";
import {
  copyNamespace,
  deleteNamespace,
  GUEST_NAMESPACE,
  getUserNamespace,
} from "@/stores/storage/namespaces";
import type { StorageScope } from "@/stores/storage/storage-scope";
import type { WriteQueue } from "@/stores/storage/write-queue";
import type { SystemStatusStore } from "@/stores/system-status-store";

const TOKEN_KEY = "session.token";

const sessionStateSchema = z.union([
  z.object({ status: z.enum(["signedOut", "guest"]) }),
  // While "expired", the user's data stays open and the outboard stays connected, but nothing syncs.
  z.object({ status: z.enum(["signedIn", "expired"]), userId: z.string(), email: z.string() }),
]);
export type SessionState = z.infer<typeof sessionStateSchema>;

export interface SessionStore extends ReadableStore<SessionState> {
  api: SessionApi;
  /** False from the start of a sign-out, while the status is still "signedIn". */
  isAuthenticated(): boolean;
  /** Opens the stored session and its data, without any network call. */
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Adopts a session from the server, and moves the guest's data into the account. */
  start(session: Session): Promise<void>;
  continueAsGuest(): void;
  signOut(): Promise<void>;
  /** Ends the session and deletes its namespace. For an account that the server has deleted. */
  erase(): Promise<void>;
  /** Fires once the user's data is open. */
  onStart(listener: Listener<User>): Unsubscribe;
  /** Fires while the user's data is still open. */
  onSignOut(listener: Listener<void>): Unsubscribe;
}

interface Dependencies {
  writeQueue: WriteQueue;
  phoneStorage: StorageScope;
  userStorage: StorageScope;
  systemStatus: SystemStatusStore;
}

export function createSessionStore(
  ports: Pick<Ports, "apiClient" | "secrets">,
  { writeQueue, phoneStorage, userStorage, systemStatus }: Dependencies,
): SessionStore {
  const { apiClient, secrets } = ports;
  const state = phoneStorage.createValue("session", sessionStateSchema, { status: "signedOut" });
  const revocation = createTokenRevocation(ports);
  const startEvents = createEmitter<User>();
  const signOutEvents = createEmitter();
  const api = createSessionApi(apiClient, () => token, expireSession);
  let token: string | undefined;

  async function clearToken(): Promise<void> {
    token = undefined;
    // A token that stays behind is never read, and `restoreSession` tries to delete it again.
    await secrets.delete(TOKEN_KEY).catch(() => {});
  }

  function expireSession(): void {
    const current = state.getState();
    if (current.status !== "signedIn") return;
    state.set({ ...current, status: "expired" });
    void clearToken();
  }

  async function restoreToken(): Promise<void> {
    try {
      token = (await secrets.read(TOKEN_KEY)) ?? undefined;
      // A sign-out on a full disk deletes the token but cannot store the new state.
      if (token === undefined) state.reset();
    } catch {
      expireSession();
    }
  }

  async function restoreSession(): Promise<void> {
    if (state.getState().status === "signedIn") await restoreToken();
    // The iOS keychain outlives a reinstallation.
    else void clearToken();
    const current = state.getState();
    await userStorage.open("userId" in current ? getUserNamespace(current.userId) : GUEST_NAMESPACE);
    void revocation.revokePending();
  }

  function beginSignOut(): void {
    token = undefined;
    signOutEvents.emit();
  }

  async function startSession({ token: newToken, user }: Session): Promise<void> {
    await secrets.write(TOKEN_KEY, newToken);
    const namespace = getUserNamespace(user.id);
    let guestKeys: string[] = [];
    if (userStorage.getState().namespace !== namespace) {
      // After a 401, another user can sign in while the previous user's data is open.
      if ("userId" in state.getState()) beginSignOut();
      guestKeys = await copyNamespace(writeQueue, GUEST_NAMESPACE, namespace);
      await userStorage.open(namespace);
    }
    token = newToken;
    state.set({ status: "signedIn", userId: user.id, email: user.email });
    // In the session's batch, so that an app that is killed earlier restarts as the guest with the guest's data.
    for (const key of guestKeys) writeQueue.enqueue(key, null);
    startEvents.emit(user);
  }

  async function closeSession(): Promise<void> {
    await clearToken();
    await userStorage.open(GUEST_NAMESPACE);
    state.reset();
  }

  systemStatus.onOnline(revocation.revokePending);

  return {
    ...state,
    api,
    isAuthenticated: () => token !== undefined && state.getState().status === "signedIn",
    restore: restoreSession,
    start: startSession,
    onStart: startEvents.subscribe,
    onSignOut: signOutEvents.subscribe,
    continueAsGuest: () => state.set({ status: "guest" }),
    requestCode: async (email) =>
      void (await api.send({ method: "POST", path: "/auth/code", body: { email } })),
    verifyCode: async (email, code) =>
      startSession(await api.post("/auth/verify", { email, code }, sessionSchema)),
    async signOut() {
      if (token) await revocation.add(token);
      beginSignOut();
      await closeSession();
      void revocation.revokePending();
    },
    async erase() {
      const { namespace } = userStorage.getState();
      await closeSession();
      if (namespace) await deleteNamespace(writeQueue, namespace);
    },
  };
}
