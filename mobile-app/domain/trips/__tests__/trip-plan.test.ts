import { expect, it } from "vitest";
import {
  addWayBack,
  addWaypoint,
  createTripPlan,
  deleteWaypoint,
  getPlanCoordinates,
  moveWaypoint,
  planCoordinatesSchema,
  reorderWaypoint,
  undoEdit,
} from "../trip-plan";

const [A, B, C, D] = [9.1, 9.2, 9.3, 9.4].map((lon) => ({ lat: 47.6, lon }));
const PLAN = createTripPlan([A, B, C]);
const KEYS = PLAN.waypoints.map((waypoint) => waypoint.key);

function createLongPlan(waypointCount) {
  return createTripPlan(Array.from({ length: waypointCount }, (_, index) => ({ lat: 47, lon: index / 100 })));
}

it("adds a waypoint at the end", () => {
  expect(getPlanCoordinates(addWaypoint(PLAN, D))).toEqual([A, B, C, D]);
});

it("accepts the 500th waypoint", () => {
  expect(addWaypoint(createLongPlan(499), A).waypoints).toHaveLength(500);
});

it("refuses the 501st waypoint", () => {
  expect(addWaypoint(createLongPlan(500), A)).toBeNull();
});

it("keeps the key of a moved waypoint", () => {
  expect(moveWaypoint(PLAN, KEYS[1], D).waypoints[1]).toEqual({ ...D, key: KEYS[1] });
});

it("deletes a waypoint by its key", () => {
  expect(getPlanCoordinates(deleteWaypoint(PLAN, KEYS[1]))).toEqual([A, C]);
});

it("never reuses the key of a deleted waypoint", () => {
  const plan = addWaypoint(deleteWaypoint(PLAN, KEYS[2]), D);

  expect(KEYS).not.toContain(plan.waypoints[2].key);
});

it.each([
  [0, 2, [B, C, A]],
  [2, 0, [C, A, B]],
])("reorders index %i to index %i", (fromIndex, toIndex, expected) => {
  expect(getPlanCoordinates(reorderWaypoint(PLAN, fromIndex, toIndex))).toEqual(expected);
});

it.each([
  ["moving an unknown key", () => moveWaypoint(PLAN, "unknown", D)],
  ["deleting an unknown key", () => deleteWaypoint(PLAN, "unknown")],
  ["reordering past the end", () => reorderWaypoint(PLAN, 0, 3)],
  ["an undo without history", () => undoEdit(PLAN)],
])("ignores %s", (_, editPlan) => {
  expect(editPlan()).toBe(PLAN);
});

it("retraces the legs on the way back", () => {
  expect(getPlanCoordinates(addWayBack(PLAN))).toEqual([A, B, C, B, A]);
});

it("adds no way back to a plan that ends at its start", () => {
  const roundTrip = addWayBack(PLAN);

  expect(addWayBack(roundTrip)).toBe(roundTrip);
});

it("refuses a way back that exceeds the limit", () => {
  expect(addWayBack(createLongPlan(251))).toBeNull();
});

it("undoes edits in reverse order", () => {
  const plan = addWaypoint(addWayBack(deleteWaypoint(PLAN, KEYS[0])), A);

  expect(getPlanCoordinates(undoEdit(undoEdit(plan)))).toEqual([B, C]);
});

it("restores a stored plan", () => {
  const storedText = JSON.stringify(getPlanCoordinates(PLAN));

  expect(createTripPlan(planCoordinatesSchema.parse(JSON.parse(storedText)))).toEqual(PLAN);
});
