import { POI_KINDS } from "@leeway/contract/pois";
import * as z from "zod";
import type { ReadableStore } from "@/stores/readable-store";
import type { StorageScope } from "@/stores/storage/storage-scope";

const mapSettingsSchema = z.object({
  layers: z.record(z.enum(POI_KINDS), z.boolean()),
  ringCenter: z.enum(["position", "tripStart"]),
  isRoundTrip: z.boolean(),
  /** The model to plan with while no outboard is paired. */
  modelName: z.string().nullable(),
  usesBoatFigures: z.boolean(),
});
export type MapSettings = z.infer<typeof mapSettingsSchema>;

export interface MapSettingsStore extends ReadableStore<MapSettings> {
  update(settings: Partial<MapSettings>): void;
}

export function createMapSettingsStore(userStorage: StorageScope): MapSettingsStore {
  const settings = userStorage.createValue("map-settings", mapSettingsSchema, {
    layers: { restaurant: true, ramp: true, dealer: true },
    ringCenter: "position",
    isRoundTrip: false,
    modelName: null,
    usesBoatFigures: false,
  });
  return { ...settings, update: (changes) => settings.set({ ...settings.getState(), ...changes }) };
}
