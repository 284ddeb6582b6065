import type { Poi } from "@leeway/contract/pois";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Sheet } from "@/components/common/sheet";
import { MapToolbar } from "@/components/map/map-toolbar";
import { useStores } from "@/composition/app-context";
import { SPACE } from "@/design-system";
import { getBoundsCenter } from "@/domain/map/bounds";
import { getPlaceCamera } from "@/domain/map/cameras";
import type { MapRegion } from "@/domain/ports/map-view";
import { LocateButton } from "@/screens/map/locate-button";
import { MapCanvas } from "@/screens/map/map-canvas";
import { MapNotices } from "@/screens/map/map-notices";
import { MapOptionsSheet } from "@/screens/map/map-options-sheet";
import { PoiDetails } from "@/screens/map/poi-details";
import { PoiListSheet } from "@/screens/map/poi-list-sheet";
import { TripActionBar } from "@/screens/map/trip-action-bar";
import { TripPanel } from "@/screens/map/trip-panel";
import { useMapCamera } from "@/screens/map/use-map-camera";
import { usePlanEditor } from "@/screens/map/use-plan-editor";
import { usePoiEntries } from "@/screens/map/use-poi-entries";
import { WaypointSheet } from "@/screens/map/waypoint-sheet";
import { PlaceSearchSheet } from "@/screens/places/place-search-sheet";

/** The toolbar and the disclaimer, and offline a second banner. */
const TOP_CONTROLS_HEIGHT = { online: 90, offline: 128 };
/** The collapsed panel of a trip without notices. The map keeps this much free, so that it stays still as a plan begins. */
const USUAL_PANEL_HEIGHT = 242;
/** Of the window's height. A taller summary shows in full once the panel is expanded. */
const MAX_COLLAPSED_RATIO = 0.6;

type OpenSheet =
  { kind: "search" | "options" | "poiList" } | { kind: "poi"; poi: Poi } | { kind: "waypoint"; key: string };

export function MapScreen(): ReactElement {
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top;
  const controlsTop = topInset + SPACE.xs;
  const maxCollapsedHeight = useWindowDimensions().height * MAX_COLLAPSED_RATIO;
  const camera = useMapCamera();
  const { appendWaypoint } = usePlanEditor();
  const { planner, systemStatus } = useStores();
  const isOnline = useStore(systemStatus, (status) => status.isOnline);
  const hasLeg = useStore(planner, ({ plan }) => plan.waypoints.length > 1);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [summaryHeight, setSummaryHeight] = useState(USUAL_PANEL_HEIGHT);
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const pois = usePoiEntries(region);
  const center = region && getBoundsCenter(region.bounds);
  const closeSheet = (): void => setSheet(null);

  const topPadding = controlsTop + TOP_CONTROLS_HEIGHT[isOnline ? "online" : "offline"];
  const bottomInset = hasLeg ? actionBarHeight : 0;
  const collapsedHeight = Math.min(summaryHeight + bottomInset, maxCollapsedHeight);
  const bottomPadding = Math.max(collapsedHeight, USUAL_PANEL_HEIGHT);

  return (
    <View style={styles.screen}>
      <MapCanvas
        camera={camera}
        padding={{ top: topPadding, right: 0, bottom: bottomPadding, left: 0 }}
        region={region}
        poiEntries={pois.entries}
        onRegionChange={setRegion}
        onPoiPress={(poi) => setSheet({ kind: "poi", poi })}
        onWaypointPress={(key) => setSheet({ kind: "waypoint", key })}
      />
      <View style={[styles.topControls, { top: controlsTop }]}>
        <MapToolbar
          onSearch={() => setSheet({ kind: "search" })}
          onOpenTrips={() => navigation.navigate("Trips")}
          onOpenOptions={() => setSheet({ kind: "options" })}
        />
        <MapNotices pois={pois} />
      </View>
      <View style={[styles.locate, { bottom: collapsedHeight + SPACE.m }]}>
        <LocateButton onLocate={camera.showOwnPosition} />
      </View>
      <TripPanel
        collapsedHeight={collapsedHeight}
        topInset={topInset}
        bottomInset={bottomInset}
        onSummaryLayout={setSummaryHeight}
        onAddAtCenter={() => center && appendWaypoint(center)}
        onListPois={() => setSheet({ kind: "poiList" })}
        onShowWaypoint={(center) => camera.moveCamera({ kind: "center", center })}
      />
      {hasLeg && <TripActionBar onHeightChange={setActionBarHeight} />}
      {sheet?.kind === "search" && (
        <PlaceSearchSheet
          onSelect={(place) => camera.moveCamera(getPlaceCamera(place))}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "options" && <MapOptionsSheet onClose={closeSheet} />}
      {sheet?.kind === "poi" && (
        <Sheet title={sheet.poi.name} onClose={closeSheet}>
          <PoiDetails poi={sheet.poi} onLeave={closeSheet} />
        </Sheet>
      )}
      {sheet?.kind === "poiList" && center && (
        <PoiListSheet pois={pois} center={center} onClose={closeSheet} />
      )}
      {sheet?.kind === "waypoint" && <WaypointSheet waypointKey={sheet.key} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topControls: {
    position: "absolute",
    left: SPACE.margin,
    right: SPACE.margin,
    gap: SPACE.s,
    pointerEvents: "box-none",
  },
  locate: { position: "absolute", right: SPACE.margin },
});
