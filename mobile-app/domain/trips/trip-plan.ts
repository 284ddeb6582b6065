import { type Coordinate, coordinateSchema } from "@leeway/contract/fields";
import { LIMITS } from "@leeway/contract/limits";
import * as z from "zod";

export interface PlanWaypoint extends Coordinate {
  /** Identifies the waypoint through moves, reordering and undo. */
  key: string;
}

export interface TripPlan {
  waypoints: readonly PlanWaypoint[];
  /** Earlier values of `waypoints`, the latest last. */
  undoStack: readonly (readonly PlanWaypoint[])[];
  nextKeyIndex: number;
}

/** What is stored of a plan: `getPlanCoordinates` makes it, and `createTripPlan` restores it. */
export const planCoordinatesSchema = z.array(coordinateSchema).max(LIMITS.pointsPerRoute);

const MAX_UNDO_COUNT = 50;

function createWaypoints(coordinates: readonly Coordinate[], firstKeyIndex: number): PlanWaypoint[] {
  return coordinates.map(({ lat, lon }, index) => ({ key: `waypoint-${firstKeyIndex + index}`, lat, lon }));
}

function recordEdit(plan: TripPlan, waypoints: readonly PlanWaypoint[]): TripPlan {
  return { ...plan, waypoints, undoStack: [...plan.undoStack, plan.waypoints].slice(-MAX_UNDO_COUNT) };
}

function appendWaypoints(plan: TripPlan, coordinates: readonly Coordinate[]): TripPlan | null {
  if (plan.waypoints.length + coordinates.length > LIMITS.pointsPerRoute) return null;
  return {
    ...recordEdit(plan, [...plan.waypoints, ...createWaypoints(coordinates, plan.nextKeyIndex)]),
    nextKeyIndex: plan.nextKeyIndex + coordinates.length,
  };
}

export function createTripPlan(coordinates: readonly Coordinate[] = []): TripPlan {
  return { waypoints: createWaypoints(coordinates, 0), undoStack: [], nextKeyIndex: coordinates.length };
}

export function getPlanCoordinates(plan: TripPlan): Coordinate[] {
  return plan.waypoints.map(({ lat, lon }) => ({ lat, lon }));
}

/** Null where the plan would exceed the waypoint limit. */
export function addWaypoint(plan: TripPlan, coordinate: Coordinate): TripPlan | null {
  return appendWaypoints(plan, [coordinate]);
}

export function moveWaypoint(plan: TripPlan, key: string, { lat, lon }: Coordinate): TripPlan {
  if (!plan.waypoints.some((waypoint) => waypoint.key === key)) return plan;
  return recordEdit(
    plan,
    plan.waypoints.map((waypoint) => (waypoint.key === key ? { key, lat, lon } : waypoint)),
  );
}

export function deleteWaypoint(plan: TripPlan, key: string): TripPlan {
  const waypoints = plan.waypoints.filter((waypoint) => waypoint.key !== key);
  return waypoints.length === plan.waypoints.length ? plan : recordEdit(plan, waypoints);
}

export function reorderWaypoint(plan: TripPlan, fromIndex: number, toIndex: number): TripPlan {
  const waypoint = plan.waypoints[fromIndex];
  if (!waypoint || !plan.waypoints[toIndex] || fromIndex === toIndex) return plan;
  const waypoints = plan.waypoints.filter((other) => other !== waypoint);
  waypoints.splice(toIndex, 0, waypoint);
  return recordEdit(plan, waypoints);
}

export function isOneWayPlan({ waypoints }: TripPlan): boolean {
  const start = waypoints[0];
  const end = waypoints.at(-1);
  return start?.lat !== end?.lat || start?.lon !== end?.lon;
}

/** Retraces the legs, since a straight line back may cross land. Null where the plan would exceed the limit. */
export function addWayBack(plan: TripPlan): TripPlan | null {
  return isOneWayPlan(plan) ? appendWaypoints(plan, plan.waypoints.slice(0, -1).reverse()) : plan;
}

export function undoEdit(plan: TripPlan): TripPlan {
  const waypoints = plan.undoStack.at(-1);
  return waypoints ? { ...plan, waypoints, undoStack: plan.undoStack.slice(0, -1) } : plan;
}
