import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStore } from "zustand";
import { useServices, useStores } from "@/composition/app-context";
import { getDeclinationDeg, getTrueHeadingDeg } from "@/domain/compass/true-heading";
import type { Position } from "@/domain/geo/position";

interface HeadingState {
  /** In whole degrees. Null before the first reading. */
  magneticDeg: number | null;
  isAccurate: boolean;
  /** The phone has no compass. */
  isUnavailable: boolean;
}

/** Holds the shared heading watch while the screen is in view and the app is in the foreground. */
export function useMagneticHeading(): HeadingState {
  const { heading } = useServices();
  const isForeground = useStore(useStores().systemStatus, (status) => status.isForeground);
  // Primitive values, so that a reading within the same degree causes no render.
  const [magneticDeg, setMagneticDeg] = useState<number | null>(null);
  const [isAccurate, setIsAccurate] = useState(true);
  const [isUnavailable, setIsUnavailable] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return;
      return heading.watchHeading(
        (reading) => {
          setMagneticDeg(Math.round(reading.magneticDeg) % 360);
          setIsAccurate(reading.isAccurate);
          setIsUnavailable(false);
        },
        () => setIsUnavailable(true),
      );
    }, [heading, isForeground]),
  );
  return { magneticDeg, isAccurate, isUnavailable };
}

/** Null without a position or a compass reading. The caller renders again for each degree of rotation. */
export function useTrueHeadingDeg(position: Position | null): number | null {
  const { magneticDeg } = useMagneticHeading();
  const declinationDeg = position && getDeclinationDeg(position);
  return magneticDeg === null || declinationDeg === null
    ? null
    : getTrueHeadingDeg(magneticDeg, declinationDeg);
}
