import type { Stores } from "@/composition/create-stores";
import { serializeOuting } from "@/domain/outing/saved-outing";
import type { FileStore } from "@/domain/ports/file-store";
import { OUTING_FILE_NAME } from "@/stores/outings/recording-store";
import { serializeValue } from "@/stores/storage/stored-format";
import type { SimulatedBoat } from "./boat";
import { simulateDownstreamOuting } from "./downstream-outing";
import { createPlayback } from "./playback";
import { buildSimulatedContext } from "./record-boat";

/**
 * Ends the outing in progress and continues a back-dated one that is a minute from its first warning. The app
 * finds it as after a restart: in its file, when the user's storage opens. Needs a paired outboard.
 */
export async function loadDownstreamOuting(
  { pairings, boatCurves, userStorage, recording }: Stores,
  { files, createId }: { files: FileStore; createId(): string },
  boat: SimulatedBoat,
): Promise<void> {
  const productId = pairings.getState().activeOutboard?.id;
  const { namespace } = userStorage.getState();
  if (!productId || !namespace) throw new Error("loadDownstreamOuting needs an active outboard");

  recording.endOuting();
  const speedPowerModel = boatCurves.getState().get(productId)?.fit?.model ?? null;
  const playback = createPlayback(buildSimulatedContext({ productId, speedPowerModel, createId }));
  for (const sample of simulateDownstreamOuting(boat, speedPowerModel, Date.now()))
    playback.playSample(sample);
  const { outing } = playback.getRecorder();
  if (!outing) throw new Error("simulateDownstreamOuting started no outing");

  // While the boat idles, the app starts no outing of its own that would overwrite the file.
  const { throttlePct } = boat.getSettings();
  boat.setThrottle(0);
  await recording.addPositions([]);
  await files.writeText(`${namespace}/${OUTING_FILE_NAME}`, serializeValue(serializeOuting(outing)));
  await userStorage.open(namespace);
  boat.setThrottle(throttlePct);
  await recording.addPositions([boat.getPosition()]);
}
