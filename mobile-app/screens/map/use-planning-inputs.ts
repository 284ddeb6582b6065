import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { getPlanningBattery, type PlanningBattery } from "@/domain/trips/planning-battery";
import { type PlanningBoatWithTable, usePlanningBoat } from "@/screens/trips/use-planning-boat";

export interface PlanningInputs extends PlanningBoatWithTable {
  battery: PlanningBattery;
  speedKmh: number;
}

/** What a trip is planned with. The caller renders again whenever the live battery level changes. */
export function usePlanningInputs(): PlanningInputs {
  const { planner, telemetry, connection } = useStores();
  const boat = usePlanningBoat();
  const chosenSpeedKmh = useStore(planner, (state) => state.speedKmh);
  const chosenPct = useStore(planner, (state) => state.batteryPct);
  const isConnected = useStore(connection, ({ status }) => status === "connected");
  const socPct = useFocusedStore(telemetry, ({ readings }) => readings.socPct);
  const packKWhRemaining = useFocusedStore(telemetry, ({ readings }) => readings.packKWhRemaining);
  const lastReading = useFocusedStore(telemetry.lastReadings, (readings) =>
    readings.get(boat.outboard?.id ?? ""),
  );
  const battery = getPlanningBattery({
    modelCapacityKWh: boat.model.batteryCapacityKWh,
    liveReading: isConnected ? { socPct, packKWhRemaining } : null,
    lastReading: lastReading ?? null,
    chosenPct,
  });
  return { ...boat, battery, speedKmh: chosenSpeedKmh ?? boat.model.planningRow.speedKmh };
}
