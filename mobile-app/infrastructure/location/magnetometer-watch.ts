import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import { computeMagneticHeading, type Vector3 } from "@/domain/compass/magnetic-heading";
import type { Heading } from "@/domain/ports/heading-sensor";
import type { Listener } from "@/domain/ports/subscription";
import type { NativeSubscription } from "@/infrastructure/location/subscribe-when-ready";

const UPDATE_INTERVAL_MS = 100;
/** Weight of each new reading in the low-pass filter that separates gravity from the boat's motion. */
const GRAVITY_FILTER_WEIGHT = 0.3;

export function watchMagnetometerHeading(onHeading: Listener<Heading>): NativeSubscription {
  // A phone lying face up reports z = -1 on iOS and z = +1 on Android.
  const upSign = Platform.OS === "ios" ? -1 : 1;
  // Starting from zero only shortens the first vectors, and the heading ignores their length.
  const up: Vector3 = { x: 0, y: 0, z: 0 };

  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const accelerometer = Accelerometer.addListener((acceleration) => {
    for (const axis of ["x", "y", "z"] as const) {
      up[axis] += GRAVITY_FILTER_WEIGHT * (upSign * acceleration[axis] - up[axis]);
    }
  });
  const magnetometer = Magnetometer.addListener((field) => {
    const heading = computeMagneticHeading(field, up);
    if (heading) onHeading(heading);
  });

  return {
    remove() {
      accelerometer.remove();
      magnetometer.remove();
    },
  };
}
