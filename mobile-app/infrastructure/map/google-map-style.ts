import type { MapStyleElement } from "react-native-maps";
import type { MapTheme } from "@/domain/ports/map-view";

/** Every colour comes from `theme`, so that no road or sign is bright at night. */
export function buildGoogleMapStyle(theme: MapTheme): MapStyleElement[] {
  const roadColor = theme.style === "light" ? theme.contrastColor : theme.waterColor;
  return [
    { elementType: "geometry", stylers: [{ color: theme.landColor }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: theme.labelColor }] },
    { elementType: "labels.text.stroke", stylers: [{ color: theme.landColor }] },
    { featureType: "poi", stylers: [{ visibility: "off" }] },
    { featureType: "road", elementType: "geometry.fill", stylers: [{ color: roadColor }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: theme.waterColor }] },
  ];
}
