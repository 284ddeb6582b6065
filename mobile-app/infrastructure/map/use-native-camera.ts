import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import type MapView from "react-native-maps";
import type { Region } from "react-native-maps";
import { getViewportBounds, resolveCamera, type Size } from "@/domain/map/viewport";
import type { CameraRequest, MapRegion } from "@/domain/ports/map-view";
import { toMapRegion, toNativeRegion } from "./native-coordinates";

const ANIMATION_DURATION_MS = 400;

interface NativeCamera {
  ref: RefObject<MapView | null>;
  initialRegion: Region;
  onMapReady: () => void;
  onRegionChangeComplete: (region: Region) => void;
}

/**
 * Returns the camera props of the native map. `innerSize` excludes the padding, as the regions of both providers do.
 * Requests become regions here, since `fitToCoordinates` goes the long way round at the 180° meridian on Apple Maps.
 */
export function useNativeCamera(
  camera: CameraRequest,
  innerSize: Size,
  onRegionChange: ((region: MapRegion) => void) | undefined,
): NativeCamera {
  const ref = useRef<MapView>(null);
  const [region, setRegion] = useState(() =>
    toNativeRegion(getViewportBounds(resolveCamera(camera, innerSize), innerSize)),
  );
  const isReadyRef = useRef(false);
  const appliedCameraRef = useRef(camera);
  const mapRegion = toMapRegion(region, innerSize.width);

  function applyCamera(request: CameraRequest): void {
    if (!isReadyRef.current || request === appliedCameraRef.current) return;
    appliedCameraRef.current = request;
    const bounds = getViewportBounds(resolveCamera(request, innerSize, mapRegion.zoom), innerSize);
    ref.current?.animateToRegion(toNativeRegion(bounds), ANIMATION_DURATION_MS);
  }

  const handleCameraChange = useEffectEvent(applyCamera);
  useEffect(() => handleCameraChange(camera), [camera]);

  const reportRegion = useEffectEvent(() => onRegionChange?.(mapRegion));
  // biome-ignore lint/correctness/useExhaustiveDependencies: each new region is reported once.
  useEffect(() => {
    reportRegion();
  }, [region]);

  return {
    ref,
    // A map that mounts again, after a theme change, starts where the last one stood.
    initialRegion: toNativeRegion(mapRegion.bounds),
    onMapReady(): void {
      isReadyRef.current = true;
      applyCamera(camera);
    },
    onRegionChangeComplete: setRegion,
  };
}
