import type { Dealer } from "@leeway/contract/dealers";
import { type ReactElement, useMemo } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { useColors } from "@/design-system";
import { getBoundsAroundPoints } from "@/domain/map/bounds";
import type { CameraRequest, MapMarker } from "@/domain/ports/map-view";
import { t } from "@/i18n";
import type { Origin } from "@/screens/location/use-origin";
import { ThemedMap } from "@/screens/map/themed-map";

const FRAMED_DEALER_COUNT = 5;
const HARBOUR_ZOOM = 12;
const FRAME_PADDING = { top: 28, right: 28, bottom: 28, left: 28 };

function useDealerMarkers(dealers: readonly Dealer[]): MapMarker[] {
  const colors = useColors();
  const preferredId = useStore(useStores().account, ({ preferredDealer }) => preferredDealer?.id);
  return dealers.map(({ id, name, lat, lon }) => ({
    id: `dealer/${id}`,
    kind: "icon",
    icon: id === preferredId ? "star" : "storefront",
    color: id === preferredId ? colors.energy.accent : colors.water.accent,
    coordinate: { lat, lon },
    accessibilityLabel: name,
  }));
}

interface NearbyDealerMapProps<T> {
  origin: Origin;
  /** Nearest first. */
  dealers: readonly T[];
  onOpen(dealer: T): void;
}

/** Frames the origin and its nearest dealers. */
export function NearbyDealerMap<T extends Dealer>({
  origin,
  dealers,
  onOpen,
}: NearbyDealerMapProps<T>): ReactElement {
  const { foreground } = useColors();
  // The selected marker is drawn on top, so the origin does not cover the nearest dealer.
  const markers = useDealerMarkers(dealers).map((marker, index) => ({ ...marker, isSelected: index === 0 }));
  const camera = useMemo<CameraRequest>(
    () => ({
      kind: "bounds",
      bounds: getBoundsAroundPoints([origin, ...dealers.slice(0, FRAMED_DEALER_COUNT)]),
    }),
    [origin, dealers],
  );
  const originMark = {
    coordinate: origin,
    color: foreground,
    accessibilityLabel: origin.name ?? t("places.position"),
  };
  const isPosition = origin.name === null;

  function openMarker(markerId: string): void {
    const dealer = dealers[markers.findIndex(({ id }) => id === markerId)];
    if (dealer) onOpen(dealer);
  }

  return (
    <ThemedMap
      camera={camera}
      padding={FRAME_PADDING}
      ownPosition={isPosition ? { ...originMark, headingDeg: null } : null}
      markers={
        isPosition ? markers : [{ ...originMark, id: "origin", kind: "icon", icon: "place" }, ...markers]
      }
      onMarkerPress={openMarker}
    />
  );
}

export function SingleDealerMap({ dealer }: { dealer: Dealer }): ReactElement {
  const camera = useMemo<CameraRequest>(
    () => ({ kind: "center", center: dealer, zoom: HARBOUR_ZOOM }),
    [dealer],
  );
  return <ThemedMap camera={camera} markers={useDealerMarkers([dealer])} isInteractive={false} />;
}
