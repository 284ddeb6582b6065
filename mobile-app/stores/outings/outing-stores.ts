import type { Position } from "@/domain/geo/position";
import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import type { TripStores } from "@/stores/trips/trip-stores";

export type OutingStores = { tracking: { handleBackgroundPositions(positions: Position[]): Promise<void> } };

export function createOutingStores(_ports: Ports, _stores: CoreStores & TripStores): OutingStores {
  return { tracking: { handleBackgroundPositions: async () => {} } };
}
