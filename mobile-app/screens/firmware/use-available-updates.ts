import type { Product } from "@leeway/contract/products";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { type FirmwareUpdate, listAvailableUpdates } from "@/domain/firmware/available-updates";

/** From the stored releases. Null until they have been loaded once. */
export function useAvailableUpdates(outboard: Product): FirmwareUpdate[] | null {
  const list = useStore(useStores().firmwareReleases, (lists) => lists.get(outboard.model));
  return list ? listAvailableUpdates(outboard, list.releases) : null;
}
