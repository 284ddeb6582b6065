import type { MapMarker, MapTheme, MapViewProps } from "@/domain/ports/map-view";

export const CENTER = { lat: 47.67, lon: 9.26 };

export const THEME: MapTheme = {
  style: "light",
  landColor: "#ECEADF",
  waterColor: "#BFE0EE",
  labelColor: "#525F66",
  contrastColor: "#FFFFFF",
  fontFamily: "Archivo_700Bold",
};

export const WAYPOINT: MapMarker = {
  kind: "waypoint",
  id: "first",
  number: 1,
  coordinate: CENTER,
  color: "#0B1418",
  accessibilityLabel: "Waypoint 1",
  isDraggable: true,
};

export const BASE_PROPS: MapViewProps = {
  theme: THEME,
  camera: { kind: "center", center: CENTER, zoom: 11 },
  unavailableMessage: "This build has no map.",
};
