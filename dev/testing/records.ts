import { randomUUID } from "node:crypto";
import type { Trip } from "@leeway/contract/trips";

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: randomUUID(),
    name: "Island loop",
    waypoints: [
      { lat: 47.69, lon: 9.27 },
      { lat: 47.7, lon: 9.2 },
    ],
    distanceKm: 5.4,
    estKWh: 1.1,
    createdAt: "2026-06-01T10:00:00.000Z",
    updatedAt: "2026-06-01T10:00:00.000Z",
    ...overrides,
  };
}
