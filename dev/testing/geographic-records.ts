import type { Dealer } from "@leeway/contract/dealers";
import type { Poi } from "@leeway/contract/pois";
import { buildStoredPlace } from "@leeway/server/places/build-stored-place";
import { UNKNOWN_POI_DETAILS } from "@leeway/server/pois/repository";

export function buildDealer(id: string, overrides: Partial<Dealer> = {}): Dealer {
  return { id, name: `Dealer ${id}`, lat: 47.7, lon: 9.2, phone: "", email: "", address: "", ...overrides };
}

export function buildPoi(id: string, overrides: Partial<Poi> = {}): Poi {
  return { ...UNKNOWN_POI_DETAILS, id, kind: "ramp", name: `Ramp ${id}`, lat: 47.7, lon: 9.2, ...overrides };
}

export function buildPlace(name: string, overrides: Partial<Parameters<typeof buildStoredPlace>[0]> = {}) {
  const defaults = { id: name, lat: 47.7, lon: 9.2, region: "", countryCode: "DE", population: 1_000 };
  return buildStoredPlace({ name, ...defaults, ...overrides });
}
