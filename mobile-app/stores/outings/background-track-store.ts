import { coordinateSchema } from "@leeway/contract/fields";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import type { Position } from "@/domain/geo/position";
import type { FileStore } from "@/domain/ports/file-store";
import { appendPositions, EMPTY_TRACK, restoreTrack, type Track } from "@/domain/track/track";
import type { CoreStores } from "@/stores/core-stores";
import { createRecordingFile } from "@/stores/outings/recording-file";
import type { ReadableStore } from "@/stores/readable-store";

/** About 200 km; beyond that the oldest points drop out. */
const MAX_POINT_COUNT = 5_000;

const savedPointsSchema = z.array(coordinateSchema.extend({ timeMs: z.number(), isAfterGap: z.boolean() }));

/** What "Track in background" records outside an outing, as for a guest. Only the user clears it. */
export interface BackgroundTrackStore extends ReadableStore<Track> {
  saveStatus: ReadableStore<{ hasSaveFailed: boolean }>;
  /** Resolves once what is due has been saved. */
  addPositions(positions: readonly Position[]): Promise<void>;
  clear(): void;
}

export function createBackgroundTrackStore(
  files: FileStore,
  dependencies: Pick<CoreStores, "userStorage" | "writeQueue">,
): BackgroundTrackStore {
  const { userStorage } = dependencies;
  const store = createStore<Track>(() => EMPTY_TRACK);
  const file = createRecordingFile(files, dependencies, "background-track.json", savedPointsSchema);
  let restoration = Promise.resolve();
  let savedPoints = EMPTY_TRACK.points;

  async function loadSavedTrack(): Promise<void> {
    const scope = userStorage.getState();
    store.setState(EMPTY_TRACK, true);
    const points = await file.read();
    if (!points || userStorage.getState() !== scope) return;
    savedPoints = points;
    store.setState(restoreTrack(points), true);
  }

  userStorage.subscribe(() => {
    restoration = loadSavedTrack();
  });

  return {
    ...store,
    saveStatus: file,
    async addPositions(positions) {
      await restoration;
      const track = appendPositions(store.getState(), positions);
      const points =
        track.points.length > MAX_POINT_COUNT ? track.points.slice(-MAX_POINT_COUNT) : track.points;
      store.setState({ ...track, points }, true);
      if (file.isSaveDue() && (points !== savedPoints || file.getState().hasSaveFailed)) {
        savedPoints = points;
        file.save([...points]);
      }
      await file.waitUntilIdle();
    },
    clear() {
      store.setState(EMPTY_TRACK, true);
      file.delete();
    },
  };
}
