import { createStore } from "zustand/vanilla";
import { getLinkFailureReason, type LinkFailureReason } from "@/domain/module/link-error";
import type { ReadableStore } from "@/stores/readable-store";

const FRAME_TIMEOUT_MS = 5_000;
const RETRY_INTERVAL_MS = 3_000;
const RETRY_DURATION_MS = 60_000;

/** Failures that only the user can resolve, so that retrying is pointless. */
const BLOCKERS = [
  "poweredOff",
  "permissionDenied",
  "unsupported",
  "notPaired",
] as const satisfies LinkFailureReason[];
export type ConnectionBlocker = (typeof BLOCKERS)[number];

export type ConnectionState =
  | { status: "idle" | "connecting" | "connected" | "retrying" }
  | { status: "disconnected"; blocker: ConnectionBlocker | null };

/** Decides when the link counts as lost and when to try again. */
export interface LinkSupervisor extends ReadableStore<ConnectionState> {
  /** Starts a minute of connection attempts. */
  start(): void;
  stop(): void;
  reportFrame(): void;
  reportLoss(): void;
  /** Android suspends timers in the background, so every other wake-up calls this. */
  checkDeadline(): void;
}

export function createLinkSupervisor(link: { connect(): Promise<void>; disconnect(): void }): LinkSupervisor {
  const store = createStore<ConnectionState>(() => ({ status: "idle" }));
  /** While connected, the frame timeout; otherwise the next attempt. Null while an attempt is pending. */
  let deadlineMs: number | null = null;
  let retryUntilMs = 0;
  let attemptNumber = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setDeadline(timeMs: number | null): void {
    deadlineMs = timeMs;
    clearTimeout(timer);
    if (timeMs !== null) timer = setTimeout(handleDeadline, timeMs - Date.now());
  }

  function stopAttempts(state: ConnectionState): void {
    attemptNumber += 1;
    setDeadline(null);
    link.disconnect();
    store.setState(state, true);
  }

  async function attemptConnection(): Promise<void> {
    const ownNumber = ++attemptNumber;
    const startMs = Date.now();
    setDeadline(null);
    try {
      await link.connect();
      // The attempt only counts once a frame arrives.
      if (ownNumber === attemptNumber) setDeadline(Date.now() + RETRY_INTERVAL_MS);
    } catch (error) {
      if (ownNumber !== attemptNumber) return;
      const blocker = BLOCKERS.find((reason) => reason === getLinkFailureReason(error));
      if (blocker) stopAttempts({ status: "disconnected", blocker });
      else setDeadline(startMs + RETRY_INTERVAL_MS);
    }
  }

  function startAttempts(status: "connecting" | "retrying"): void {
    retryUntilMs = Date.now() + RETRY_DURATION_MS;
    store.setState({ status }, true);
    void attemptConnection();
  }

  function handleDeadline(): void {
    if (store.getState().status === "connected") startAttempts("retrying");
    else if (Date.now() < retryUntilMs) void attemptConnection();
    else stopAttempts({ status: "disconnected", blocker: null });
  }

  return {
    ...store,
    start: () => startAttempts("connecting"),
    stop() {
      if (store.getState().status !== "idle") stopAttempts({ status: "idle" });
    },
    reportFrame() {
      attemptNumber += 1;
      setDeadline(Date.now() + FRAME_TIMEOUT_MS);
      if (store.getState().status !== "connected") store.setState({ status: "connected" }, true);
    },
    reportLoss() {
      if (store.getState().status === "connected") startAttempts("retrying");
    },
    checkDeadline() {
      if (deadlineMs !== null && Date.now() >= deadlineMs) handleDeadline();
    },
  };
}
