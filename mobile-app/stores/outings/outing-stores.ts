import type { Ports } from "@/domain/ports/ports";
import type { Unsubscribe } from "@/domain/ports/subscription";
import { createFormatter, type Formatter } from "@/domain/units/formatter";
import type { CoreStores } from "@/stores/core-stores";
import {
  type BackgroundTrackStore,
  createBackgroundTrackStore,
} from "@/stores/outings/background-track-store";
import { type BoatCurveStore, createBoatCurveStore } from "@/stores/outings/boat-curve-store";
import { createLogbookStore, type LogbookStore } from "@/stores/outings/logbook-store";
import { createOutingAlerts, type OutingAlerts } from "@/stores/outings/outing-alerts";
import { createOutingContextStore } from "@/stores/outings/outing-context";
import { createRecordingStore, type RecordingStore } from "@/stores/outings/recording-store";
import { createTrackingStore, type TrackingStore } from "@/stores/outings/tracking-store";
import type { TripStores } from "@/stores/trips/trip-stores";

export interface OutingStores {
  logbook: LogbookStore;
  boatCurves: BoatCurveStore;
  recording: RecordingStore;
  backgroundTrack: BackgroundTrackStore;
  tracking: TrackingStore;
  outingAlerts: OutingAlerts;
}

/** The GPS runs from the connection on, so that the start of an outing is known. */
function watchPositionWhileAboard({ connection, location }: CoreStores, recording: RecordingStore): void {
  let stopWatch: Unsubscribe | undefined;

  function updateWatch(): void {
    if (connection.getState().status === "connected" || recording.getState().outing) {
      stopWatch ??= location.watch();
    } else {
      stopWatch?.();
      stopWatch = undefined;
    }
  }

  connection.subscribe(updateWatch);
  recording.subscribe(updateWatch);
}

/** Saves the ramps around the start and around each warning, while there may still be a network. */
function cacheRamps({ pois }: TripStores, recording: RecordingStore): void {
  const cacheAroundBoat = (): void => void pois.cacheAround(recording.getState().track.points.slice(-1));
  recording.subscribe(({ outing }, previous) => {
    if (outing?.nodes.length && !previous.outing?.nodes.length) cacheAroundBoat();
  });
  recording.onEvent(({ kind }) => {
    if (kind === "advice-escalated") cacheAroundBoat();
  });
}

export function createOutingStores(ports: Ports, stores: CoreStores & TripStores): OutingStores {
  const getFormatter = (): Formatter =>
    createFormatter(stores.account.getState().units, ports.region.uses24HourClock);
  const logbook = createLogbookStore(stores, getFormatter);
  const boatCurves = createBoatCurveStore(stores.products, logbook);
  const context = createOutingContextStore(ports.createId, { ...stores, logbook, boatCurves });
  const recording = createRecordingStore(ports.files, { ...stores, logbook, context });
  const backgroundTrack = createBackgroundTrackStore(ports.files, stores);
  const tracking = createTrackingStore(ports, { ...stores, recording, backgroundTrack });
  const outingAlerts = createOutingAlerts(ports.notifier, { ...stores, recording, tracking, getFormatter });

  watchPositionWhileAboard(stores, recording);
  cacheRamps(stores, recording);
  recording.onEvent(({ kind }) => {
    if (kind === "reconnect-needed") stores.connection.reconnect();
  });

  return { logbook, boatCurves, recording, backgroundTrack, tracking, outingAlerts };
}
