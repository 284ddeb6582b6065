import type { PoiKind } from "@leeway/contract/pois";
import type { Tone } from "@/design-system";
import type { MapIconName } from "@/domain/ports/map-view";

export const POI_APPEARANCE: Record<PoiKind, { icon: MapIconName; tone: Tone }> = {
  restaurant: { icon: "restaurant", tone: "warning" },
  ramp: { icon: "directions-boat", tone: "energy" },
  dealer: { icon: "storefront", tone: "water" },
};
