import type { Coordinate } from "@leeway/contract/fields";
import type { Bounds } from "../map/bounds";

/** At `zoom`, the equator is 256 × 2^zoom points long. Without `zoom`, the present one stays. */
export type CameraRequest =
  { kind: "center"; center: Coordinate; zoom?: number } | { kind: "bounds"; bounds: Bounds };

/** In points. */
export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The part of the map inside its padding. */
export interface MapRegion {
  bounds: Bounds;
  zoom: number;
}

/** Every colour of the map is written as #RRGGBB, so that a view can append an alpha value. */
export interface MapTheme {
  style: "light" | "dark" | "night";
  landColor: string;
  waterColor: string;
  labelColor: string;
  /** Outlines markers and the ring, and fills their text and icons. */
  contrastColor: string;
  fontFamily: string;
}

export interface OwnPosition {
  coordinate: Coordinate;
  /** True heading. Null draws a dot in place of the arrow. */
  headingDeg: number | null;
  color: string;
  accessibilityLabel: string;
}

export interface RangeRing {
  center: Coordinate;
  radiusKm: number;
  color: string;
  label: string;
}

export interface MapLine {
  id: string;
  path: readonly Coordinate[];
  color: string;
  pattern: "solid" | "dashed";
}

/** MaterialIcons glyph names. */
export type MapIconName =
  "anchor" | "directions-boat" | "flag" | "home" | "place" | "restaurant" | "star" | "storefront";

export type MarkerContent =
  | { kind: "waypoint"; number: number }
  | { kind: "icon"; icon: MapIconName }
  | { kind: "cluster"; count: number };

export type MapMarker = MarkerContent & {
  id: string;
  coordinate: Coordinate;
  color: string;
  accessibilityLabel: string;
  isSelected?: boolean;
  isDraggable?: boolean;
};

/** The view fills its parent. Markers and lines are drawn again only when their array's identity changes. */
export interface MapViewProps {
  theme: MapTheme;
  /** Applied whenever its identity changes, so keep it in state. */
  camera: CameraRequest;
  /** The edges that other views cover. Camera requests and the map's legal notice stay inside it. */
  padding?: EdgePadding;
  /** True where absent. */
  isInteractive?: boolean;
  /** Shown in place of the map in a build that has no map provider. */
  unavailableMessage: string;
  ownPosition?: OwnPosition | null;
  ring?: RangeRing | null;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  /** Called when the camera comes to rest, and once after the first layout. */
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (markerId: string, coordinate: Coordinate) => void;
}
