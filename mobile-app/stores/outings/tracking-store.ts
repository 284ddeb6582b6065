import { createStore } from "zustand/vanilla";
import type { Position } from "@/domain/geo/position";
import type { Ports } from "@/domain/ports/ports";
import { sortByTime } from "@/domain/track/track";
import { t } from "@/i18n";
import type { CoreStores } from "@/stores/core-stores";
import type { BackgroundTrackStore } from "@/stores/outings/background-track-store";
import type { RecordingStore } from "@/stores/outings/recording-store";
import type { ReadableStore } from "@/stores/readable-store";

export const MIN_PHONE_BATTERY_PCT = 20;

export type TrackingProblem = "lowBattery" | "permissionDenied" | "failed";

export type TrackingState =
  | { status: "off"; problem: TrackingProblem | null }
  | { status: "starting" }
  | { status: "on"; canNotify: boolean };

/** "Track in background". */
export interface TrackingStore extends ReadableStore<TrackingState> {
  /** Asks for the permissions, so show the battery warning first. A refusal appears as `problem`. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Android runs no timers in the background, so this also does their work. */
  handleBackgroundPositions(positions: Position[]): Promise<void>;
}

interface Dependencies extends CoreStores {
  recording: RecordingStore;
  backgroundTrack: BackgroundTrackStore;
}

export function createTrackingStore(
  {
    location: locationService,
    phoneBattery,
    notifier,
  }: Pick<Ports, "location" | "phoneBattery" | "notifier">,
  { userStorage, session, systemStatus, location, connection, recording, backgroundTrack }: Dependencies,
): TrackingStore {
  const store = createStore<TrackingState>(() => ({ status: "off", problem: null }));
  const isOn = (): boolean => store.getState().status === "on";
  let lastRefresh = Promise.resolve();

  async function isPhoneBatteryLow(): Promise<boolean> {
    const levelPct = await phoneBattery.getLevelPct();
    return levelPct !== null && levelPct < MIN_PHONE_BATTERY_PCT;
  }

  async function stopTracking(problem: TrackingProblem | null): Promise<void> {
    store.setState({ status: "off", problem }, true);
    await locationService.stopBackgroundTracking();
  }

  async function requestTracking(): Promise<TrackingState> {
    if (await isPhoneBatteryLow()) return { status: "off", problem: "lowBattery" };
    const permission = await locationService.requestBackgroundPermission();
    await location.refreshPermission();
    if (permission !== "granted") return { status: "off", problem: "permissionDenied" };
    const canNotify = (await notifier.requestPermission(t("alarms.notificationChannel"))) === "granted";
    await locationService.startBackgroundTracking(t("tracking.service", { returnObjects: true }));
    return { status: "on", canNotify };
  }

  /** Tracking outlives the process, and the phone's settings can end it. */
  async function refreshState(): Promise<void> {
    const previous = store.getState();
    if (previous.status === "starting") return;
    const isRunning = await locationService.isBackgroundTrackingRunning();
    const isPermitted = (await locationService.getPermission()) === "granted";
    const canNotify = (await notifier.getPermission()) === "granted";
    if (store.getState() !== previous) return;
    if (isRunning && isPermitted) store.setState({ status: "on", canNotify }, true);
    else if (isRunning || isOn()) await stopTracking(isPermitted ? null : "permissionDenied");
  }

  function scheduleRefresh(): void {
    // Background positions wait for the refresh, so a failed one must not reject them.
    lastRefresh = refreshState().catch(() => {});
  }

  async function recordOutsideOuting(positions: readonly Position[]): Promise<void> {
    if (isOn() && !recording.getState().outing) await backgroundTrack.addPositions(positions);
  }

  userStorage.subscribe(scheduleRefresh);
  systemStatus.onForeground(scheduleRefresh);
  location.onPosition((position) => void recordOutsideOuting([position]));
  session.subscribe(({ status }) => {
    if (status === "signedOut" && isOn()) void stopTracking(null);
  });
  recording.onEvent(({ kind }) => {
    if (kind === "outing-ended" && isOn()) void stopTracking(null);
  });

  return {
    ...store,
    async start() {
      if (store.getState().status !== "off") return;
      store.setState({ status: "starting" }, true);
      store.setState(
        await requestTracking().catch((): TrackingState => ({ status: "off", problem: "failed" })),
        true,
      );
    },
    stop: () => stopTracking(null),
    async handleBackgroundPositions(positions) {
      await lastRefresh;
      connection.checkDeadline();
      // As one batch first, since an old position on its own would count as a lost one.
      await recording.addPositions(positions);
      await recordOutsideOuting(positions);
      const newest = sortByTime(positions).at(-1);
      if (newest && newest.timestampMs > (location.getState().position?.timestampMs ?? 0))
        location.addPosition(newest);

      if ((await isPhoneBatteryLow()) && isOn()) {
        await notifier.notify({
          title: t("tracking.problems.lowBattery.title"),
          body: t("tracking.problems.lowBattery.body", { minLevelPct: MIN_PHONE_BATTERY_PCT }),
        });
        await stopTracking("lowBattery");
      }
    },
  };
}
