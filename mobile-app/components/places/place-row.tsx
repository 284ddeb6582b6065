import type { Place } from "@leeway/contract/places";
import type { ReactElement } from "react";
import { ListRow, type ListRowProps } from "@/design-system";

interface PlaceRowProps extends Pick<ListRowProps, "icon" | "onPress"> {
  place: Place;
}

/** The region and country tell places of the same name apart. */
export function PlaceRow({ place, icon = "place", onPress }: PlaceRowProps): ReactElement {
  const area = [place.region, place.country].filter(Boolean).join(", ");
  return <ListRow title={place.name} subtitle={area} icon={icon} tone="water" onPress={onPress} />;
}
