import type { Coordinate } from "@leeway/contract/fields";
import type { LatLng, Region } from "react-native-maps";
import {
  type Bounds,
  getBoundsCenter,
  getLongitudeSpanDeg,
  normalizeBounds,
  wrapLongitude,
} from "@/domain/map/bounds";
import { getZoom } from "@/domain/map/viewport";
import type { MapRegion } from "@/domain/ports/map-view";

/** On Android both edges of a full turn are the same longitude, which leaves an empty area. */
const MAX_LONGITUDE_DELTA = 359;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

export function convertToNativeRegion(bounds: Bounds): Region {
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: Math.min(getLongitudeSpanDeg(bounds), MAX_LONGITUDE_DELTA),
  };
}

export function convertToMapRegion(region: Region, width: number): MapRegion {
  // Android reports east minus west, which is negative across the 180° meridian.
  const spanDeg = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    bounds: normalizeBounds({
      west: region.longitude - spanDeg / 2,
      south: region.latitude - region.latitudeDelta / 2,
      east: region.longitude + spanDeg / 2,
      north: region.latitude + region.latitudeDelta / 2,
    }),
    zoom: getZoom(spanDeg, width),
  };
}
