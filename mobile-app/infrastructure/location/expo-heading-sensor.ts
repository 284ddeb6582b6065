import * as Location from "expo-location";
import { Magnetometer } from "expo-sensors";
import { createEmitter } from "@/domain/emitter";
import { normalizeAngleDeg } from "@/domain/geo/geodesy";
import type { Heading, HeadingSensor } from "@/domain/ports/heading-sensor";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import { watchMagnetometerHeading } from "@/infrastructure/location/magnetometer-watch";
import { type NativeSubscription, subscribeWhenReady } from "@/infrastructure/location/subscribe-when-ready";

/** On expo-location's scale of 0 to 3. On iOS, 2 is an error of at most 35°. */
const MIN_ACCURATE_LEVEL = 2;

type Reading = Heading | "unavailable";

/** Android supports one heading watch at a time, so all subscribers share it. */
export function createExpoHeadingSensor(): HeadingSensor {
  const readings = createEmitter<Reading>();
  let latestReading: Reading | undefined;
  let stopWatch: Unsubscribe | undefined;

  function publishReading(reading: Reading): void {
    latestReading = reading;
    readings.emit(reading);
  }

  return {
    watchHeading(onHeading, onUnavailable) {
      const deliverReading: Listener<Reading> = (reading) =>
        reading === "unavailable" ? onUnavailable() : onHeading(reading);
      const unsubscribe = readings.subscribe(deliverReading);
      stopWatch ??= subscribeWhenReady<Heading>(startWatch, publishReading, () =>
        publishReading("unavailable"),
      );
      // A phone at rest emits nothing, so a later subscriber would stay without a heading.
      if (latestReading) deliverReading(latestReading);

      return () => {
        unsubscribe();
        if (readings.getListenerCount() > 0) return;
        stopWatch?.();
        stopWatch = undefined;
        latestReading = undefined;
      };
    },
  };
}

async function startWatch(onHeading: Listener<Heading>): Promise<NativeSubscription> {
  if (!(await Magnetometer.isAvailableAsync())) throw new Error("The phone has no magnetometer.");
  // Without the permission, watchHeadingAsync rejects on iOS and stays silent on Android.
  if (!(await Location.getForegroundPermissionsAsync()).granted) return watchMagnetometerHeading(onHeading);

  return Location.watchHeadingAsync(({ magHeading, accuracy }) =>
    onHeading({ magneticDeg: normalizeAngleDeg(magHeading), isAccurate: accuracy >= MIN_ACCURATE_LEVEL }),
  );
}
