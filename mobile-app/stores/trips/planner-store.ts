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
import type { CoreStores } from "@/stores/core-stores";
import type { ReadableStore } from "@/stores/readable-store";
import type { TripStore } from "@/stores/trips/trip-store";

const draftSchema = z.object({
  waypoints: planCoordinatesSchema,
  /** The saved trip that the plan was opened from. */
  tripId: z.string().nullable(),
  /** Null where the model's planning speed applies. */
  speedKmh: z.number().positive().nullable(),
  /** The battery level that the user plans with. The next frame from the outboard resets it. */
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

/** The trip on the map. It survives a restart, without its undo history. While it is unmodified, it mirrors its saved trip. */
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
}

export function hasUnsavedChanges({ plan, isModified }: PlannerState): boolean {
  return isModified && plan.waypoints.length > 0;
}

function restoreDraft({ waypoints, ...fields }: Draft): PlannerState {
  return { ...fields, plan: createTripPlan(waypoints) };
}

function getTripState({ id, waypoints, planningSpeedKmh }: Trip): Omit<PlannerState, "batteryPct"> {
  return {
    plan: createTripPlan(waypoints),
    tripId: id,
    speedKmh: planningSpeedKmh ?? null,
    isModified: false,
  };
}

function matchesTrip({ plan, speedKmh }: PlannerState, { waypoints, planningSpeedKmh }: Trip): boolean {
  return (
    speedKmh === (planningSpeedKmh ?? null) &&
    JSON.stringify(getPlanCoordinates(plan)) === JSON.stringify(waypoints)
  );
}

export function createPlannerStore({ userStorage, connection }: CoreStores, trips: TripStore): PlannerStore {
  const draft = userStorage.createValue("trip-draft", draftSchema, EMPTY_DRAFT);
  const store = createStore<PlannerState>(() => restoreDraft(EMPTY_DRAFT));
  const openedTrips = createEmitter<Trip>();

  function updateState(changes: Partial<PlannerState>): void {
    store.setState(changes);
    const { plan, ...fields } = store.getState();
    draft.set({ ...fields, waypoints: getPlanCoordinates(plan) });
  }

  /** Stores nothing, because `trips` also changes midway through a switch to another user's storage. */
  function mirrorSavedTrip(): void {
    const state = store.getState();
    if (state.tripId === null || state.isModified) return;
    const trip = trips.getState().get(state.tripId);
    if (!trip) store.setState(restoreDraft(EMPTY_DRAFT));
    else if (!matchesTrip(state, trip)) store.setState(getTripState(trip));
  }

  trips.subscribe(mirrorSavedTrip);
  userStorage.subscribe(() => {
    store.setState(restoreDraft(draft.getState()));
    mirrorSavedTrip();
  });
  // A level chosen earlier would otherwise outrank the last known one once the connection is lost.
  connection.onSample(() => {
    if (store.getState().batteryPct !== null) updateState({ batteryPct: null });
  });

  return {
    ...store,
    closePlan: () => updateState(restoreDraft(EMPTY_DRAFT)),
    onOpenTrip: openedTrips.subscribe,
    setSpeed: (speedKmh) => updateState({ speedKmh, isModified: true }),
    setBatteryLevel: (batteryPct) => updateState({ batteryPct }),
    editPlan(update) {
      const plan = update(store.getState().plan);
      if (plan && plan !== store.getState().plan) updateState({ plan, isModified: true });
      return plan !== null;
    },
    openTrip(trip) {
      updateState(getTripState(trip));
      openedTrips.emit(trip);
    },
    saveTrip(name, estKWh) {
      const { plan, tripId, speedKmh } = store.getState();
      const details = { tripId, estKWh, planningSpeedKmh: speedKmh ?? undefined };
      updateState({ tripId: trips.savePath(name, getPlanCoordinates(plan), details).id, isModified: false });
    },
  };
}
