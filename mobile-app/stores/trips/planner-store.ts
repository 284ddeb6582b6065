import type { Trip } from "@leeway/contract/trips";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import { createEmitter } from "@/domain/emitter";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import {
  createTripPlan,
  getPlanCoordinates,
  planCoordinatesSchema,
  type TripPlan,
} from "@/domain/trips/trip-plan";
import type { ReadableStore } from "@/stores/readable-store";
import type { StorageScope } from "@/stores/storage/storage-scope";
import type { TripStore } from "@/stores/trips/trip-store";

const draftSchema = z.object({
  waypoints: planCoordinatesSchema,
  /** The saved trip that the plan was opened from. */
  tripId: z.string().nullable(),
  /** Null where the model's planning speed applies. */
  speedKmh: z.number().positive().nullable(),
  /** The battery level that the user plans with. Live data overrides it. */
  batteryPct: z.number().nullable(),
  /** Whether the plan differs from its saved trip, or from an empty plan. */
  isModified: z.boolean(),
});
type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = {
  waypoints: [],
  tripId: null,
  speedKmh: null,
  batteryPct: null,
  isModified: false,
};

export interface PlannerState extends Omit<Draft, "waypoints"> {
  plan: TripPlan;
}

/** The trip on the map. It survives a restart, without its undo history. */
export interface PlannerStore extends ReadableStore<PlannerState> {
  /** Returns false, and changes nothing, if `update` returns null for the waypoint limit. */
  editPlan(update: (plan: TripPlan) => TripPlan | null): boolean;
  setSpeed(speedKmh: number): void;
  setBatteryLevel(batteryPct: number): void;
  openTrip(trip: Trip): void;
  onOpenTrip(listener: Listener<Trip>): Unsubscribe;
  /** Replaces the trip that was opened, if any. Throws as `TripStore.savePath` does. */
  saveTrip(name: string, estKWh: number): void;
  closePlan(): void;
  /** Also takes the trip off the map, unless it has unsaved changes there. */
  deleteTrip(id: string): void;
}

export function hasUnsavedChanges({ plan, isModified }: PlannerState): boolean {
  return isModified && plan.waypoints.length > 0;
}

function restoreDraft({ waypoints, ...fields }: Draft): PlannerState {
  return { ...fields, plan: createTripPlan(waypoints) };
}

export function createPlannerStore(userStorage: StorageScope, trips: TripStore): PlannerStore {
  const draft = userStorage.createValue("trip-draft", draftSchema, EMPTY_DRAFT);
  const store = createStore<PlannerState>(() => restoreDraft(EMPTY_DRAFT));
  const openedTrips = createEmitter<Trip>();

  function updateState(changes: Partial<PlannerState>): void {
    store.setState(changes);
    const { plan, ...fields } = store.getState();
    draft.set({ ...fields, waypoints: getPlanCoordinates(plan) });
  }

  const closePlan = (): void => updateState(restoreDraft(EMPTY_DRAFT));

  function loadTrip({ id, waypoints, planningSpeedKmh }: Trip): void {
    const fields = { tripId: id, speedKmh: planningSpeedKmh ?? null, isModified: false };
    updateState({ ...fields, plan: createTripPlan(waypoints) });
  }

  userStorage.subscribe(() => store.setState(restoreDraft(draft.getState())));

  return {
    ...store,
    closePlan,
    onOpenTrip: openedTrips.subscribe,
    setSpeed: (speedKmh) => updateState({ speedKmh, isModified: true }),
    setBatteryLevel: (batteryPct) => updateState({ batteryPct }),
    editPlan(update) {
      const plan = update(store.getState().plan);
      if (plan && plan !== store.getState().plan) updateState({ plan, isModified: true });
      return plan !== null;
    },
    deleteTrip(id) {
      trips.remove(id);
      const { tripId, isModified } = store.getState();
      if (tripId === id && !isModified) closePlan();
    },
    openTrip(trip) {
      loadTrip(trip);
      openedTrips.emit(trip);
    },
    saveTrip(name, estKWh) {
      const { plan, tripId, speedKmh } = store.getState();
      const details = { tripId, estKWh, planningSpeedKmh: speedKmh ?? undefined };
      updateState({ tripId: trips.savePath(name, getPlanCoordinates(plan), details).id, isModified: false });
    },
  };
}
