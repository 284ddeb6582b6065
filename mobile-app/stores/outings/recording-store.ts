import type { Coordinate } from "@leeway/contract/fields";
import { createStore } from "zustand/vanilla";
import { createEmitter } from "@/domain/emitter";
import type { Position } from "@/domain/geo/position";
import type { OutingContext } from "@/domain/outing/active-outing";
import { finishOuting } from "@/domain/outing/finish-outing";
import { updateRecorder } from "@/domain/outing/recorder";
import {
  getLiveReadings,
  INITIAL_RECORDER_STATE,
  type RecorderEvent,
  type RecorderInput,
  type RecorderState,
  type RecorderUpdate,
} from "@/domain/outing/recorder-state";
import { restoreRecorder, savedOutingSchema, serializeOuting } from "@/domain/outing/saved-outing";
import type { FileStore } from "@/domain/ports/file-store";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { CoreStores } from "@/stores/core-stores";
import type { LogbookStore } from "@/stores/outings/logbook-store";
import { createRecordingFile } from "@/stores/outings/recording-file";
import type { ReadableStore } from "@/stores/readable-store";

export const OUTING_FILE_NAME = "active-outing.json";
const TICK_INTERVAL_MS = 1_000;

/** The outing in progress and its return estimate. While frames arrive, the state changes only with them. */
export interface RecordingStore extends ReadableStore<RecorderState> {
  saveStatus: ReadableStore<{ hasSaveFailed: boolean }>;
  /** Also confirms the point. */
  setReturnPoint(coordinate: Coordinate): void;
  setOneWay(): void;
  endOuting(): void;
  /** Waits for the stored outing to be restored, and resolves once what is due has been saved. */
  addPositions(positions: readonly Position[]): Promise<void>;
  /** Fires after the state has changed. */
  onEvent(listener: Listener<RecorderEvent>): Unsubscribe;
}

interface Dependencies extends CoreStores {
  logbook: LogbookStore;
  context: ReadableStore<OutingContext | null>;
}

/** For an outboard that has been unpaired or deleted. */
function closeRecorder({ outing }: RecorderState, nowMs: number): RecorderUpdate {
  return {
    state: INITIAL_RECORDER_STATE,
    events: outing ? [{ kind: "outing-ended", outing: finishOuting(outing, nowMs) }] : [],
  };
}

export function createRecordingStore(files: FileStore, dependencies: Dependencies): RecordingStore {
  const { userStorage, session, systemStatus, pairings, connection, telemetry, location, logbook, context } =
    dependencies;
  const store = createStore<RecorderState>(() => INITIAL_RECORDER_STATE);
  const file = createRecordingFile(files, dependencies, OUTING_FILE_NAME, savedOutingSchema);
  const events = createEmitter<RecorderEvent>();
  /** Ahead of the store's state between two frames. Null while restoring, so that no second outing starts. */
  let recorder: RecorderState | null = null;
  let restoration = Promise.resolve();
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function saveOuting(): void {
    if (recorder?.outing) file.save(serializeOuting(recorder.outing));
  }

  function dispatchInput(input: RecorderInput): void {
    if (!recorder) return;
    const nowMs = Date.now();
    const outingContext = context.getState();
    const previous = recorder.outing?.summary;
    const update = outingContext
      ? updateRecorder(recorder, input, outingContext, nowMs)
      : closeRecorder(recorder, nowMs);
    recorder = update.state;

    for (const event of update.events) {
      if (event.kind !== "outing-ended") continue;
      if (event.outing) logbook.add(event.outing);
      file.delete();
    }
    if (file.isSaveDue() || recorder.outing?.summary.returnPoint !== previous?.returnPoint) saveOuting();

    const canAwaitFrame =
      (input.kind === "positions" || input.kind === "tick") && getLiveReadings(recorder, nowMs);
    if (!canAwaitFrame || update.events.length > 0) store.setState(recorder, true);
    for (const event of update.events) events.emit(event);
  }

  const dispatchTick = (): void => dispatchInput({ kind: "tick" });
  const endOuting = (): void => dispatchInput({ kind: "end-outing" });

  async function restoreOuting(): Promise<void> {
    const scope = userStorage.getState();
    recorder = null;
    store.setState(INITIAL_RECORDER_STATE, true);
    const saved = await file.read();
    if (userStorage.getState() !== scope) return;
    // The app can be killed between logging an outing and deleting its file.
    const isLogged = saved !== null && logbook.getState().has(saved.summary.id);
    if (isLogged) file.delete();
    recorder = saved && !isLogged ? restoreRecorder(saved) : INITIAL_RECORDER_STATE;
    dispatchTick();
  }

  userStorage.subscribe(() => {
    restoration = restoreOuting();
  });
  // Deferred, because the pairings also change while another user's data is only partly loaded.
  pairings.subscribe(() => void Promise.resolve().then(dispatchTick));
  session.onSignOut(endOuting);
  systemStatus.subscribe(({ isForeground }) => (isForeground ? dispatchTick() : saveOuting()));
  location.onPosition((position) => dispatchInput({ kind: "positions", positions: [position] }));
  connection.onSample(({ sample }) =>
    dispatchInput({
      kind: "frame",
      readings: telemetry.getState().readings,
      alarmCodes: sample.alarmCodes ?? [],
    }),
  );
  store.subscribe(({ outing }, previous) => {
    if (outing && !previous.outing) tickTimer = setInterval(dispatchTick, TICK_INTERVAL_MS);
    if (!outing) clearInterval(tickTimer);
  });

  return {
    ...store,
    endOuting,
    saveStatus: file,
    onEvent: events.subscribe,
    setReturnPoint: ({ lat, lon }) => dispatchInput({ kind: "set-return-point", coordinate: { lat, lon } }),
    setOneWay: () => dispatchInput({ kind: "set-one-way" }),
    async addPositions(positions) {
      await restoration;
      dispatchInput({ kind: "positions", positions });
      await file.waitUntilIdle();
    },
  };
}
