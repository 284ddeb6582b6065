import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import type MapView from "react-native-maps";
import type { Region } from "react-native-maps";
import { getInnerSize, getViewportBounds, NO_PADDING, resolveCamera, type Size } from "@/domain/map/viewport";
import type { CameraRequest, EdgePadding, MapRegion, MapViewProps } from "@/domain/ports/map-view";
import { convertToMapRegion, convertToNativeRegion } from "./native-coordinates";

const ANIMATION_DURATION_MS = 400;

interface NativeCameraProps {
  ref: RefObject<MapView | null>;
  initialRegion: Region;
  mapPadding: EdgePadding;
  onMapReady: () => void;
  onRegionChangeComplete: (region: Region) => void;
}

function resolveRegion(camera: CameraRequest, innerSize: Size, presentZoom?: number): MapRegion {
  const viewport = resolveCamera(camera, innerSize, presentZoom);
  return { bounds: getViewportBounds(viewport, innerSize), zoom: viewport.zoom };
}

/**
 * Camera requests become regions here, since `fitToCoordinates` knows no maximum zoom and no 180° meridian.
 * The regions of both providers exclude the map's padding.
 */
export function useNativeCamera(
  { camera, padding = NO_PADDING, theme, onRegionChange }: MapViewProps,
  size: Size,
): NativeCameraProps {
  const innerSize = getInnerSize(size, padding);
  const ref = useRef<MapView>(null);
  const [region, setRegion] = useState(() => resolveRegion(camera, innerSize));
  // Each theme style mounts a map of its own.
  const [readyStyle, setReadyStyle] = useState<string | null>(null);
  const isReady = readyStyle === theme.style;
  const appliedCameraRef = useRef<CameraRequest | null>(null);

  const applyCamera = useEffectEvent((request: CameraRequest) => {
    if (request === appliedCameraRef.current) return;
    const durationMs = appliedCameraRef.current ? ANIMATION_DURATION_MS : 0;
    appliedCameraRef.current = request;
    ref.current?.animateToRegion(
      convertToNativeRegion(resolveRegion(request, innerSize, region.zoom).bounds),
      durationMs,
    );
  });
  useEffect(() => {
    if (isReady) applyCamera(camera);
  }, [camera, isReady]);

  const reportRegion = useEffectEvent((settledRegion: MapRegion) => onRegionChange?.(settledRegion));
  useEffect(() => {
    reportRegion(region);
  }, [region]);

  return {
    ref,
    // After a theme change, the new map starts where the last one stood.
    initialRegion: convertToNativeRegion(region.bounds),
    mapPadding: padding,
    onMapReady: () => setReadyStyle(theme.style),
    onRegionChangeComplete(nativeRegion: Region): void {
      if (isReady) setRegion(convertToMapRegion(nativeRegion, innerSize.width));
    },
  };
}
