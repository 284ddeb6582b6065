import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { useNow } from "@/components/common/use-now";
import { StepperRow } from "@/components/trips/stepper-row";
import { useStores } from "@/composition/app-context";
import { SPACE, SwitchRow } from "@/design-system";
import type { PlanningBattery } from "@/domain/trips/planning-battery";
import { getNextStep } from "@/domain/trips/step-value";
import { estimateTrip, getPlanningSpeedRange } from "@/domain/trips/trip-energy";
import { t } from "@/i18n";
import { type PlanningInputs, usePlanningInputs } from "@/screens/map/use-planning-inputs";

/** In the user's speed unit. */
const SPEED_STEP = 0.5;
const BATTERY_STEP_PCT = 5;

function ModelStepper({ inputs: { model, modelNames } }: { inputs: PlanningInputs }): ReactElement {
  const { mapSettings } = useStores();
  const formatter = useFormatter();
  const index = modelNames.indexOf(model.model);
  return (
    <StepperRow
      title={model.model}
      subtitle={`${formatter.formatPower(model.nominalKW).text} · ${formatter.formatEnergy(model.batteryCapacityKWh).text}`}
      decrement={{ label: t("trips.settings.previousModel"), isDisabled: index === 0 }}
      increment={{ label: t("trips.settings.nextModel"), isDisabled: index === modelNames.length - 1 }}
      onStep={(direction) => mapSettings.update({ modelName: modelNames[index + direction] ?? null })}
    />
  );
}

function SpeedStepper({ inputs }: { inputs: PlanningInputs }): ReactElement {
  const { planner } = useStores();
  const formatter = useFormatter();
  const { minKmh, maxKmh } = getPlanningSpeedRange(inputs.table);
  const { speedKmh, powerKW } = estimateTrip(0, inputs.table, inputs.speedKmh);

  function stepSpeed(direction: 1 | -1): void {
    const nextKmh = getNextStep(speedKmh, formatter.convertToKm(SPEED_STEP), direction);
    planner.setSpeed(Math.max(minKmh, Math.min(nextKmh, maxKmh)));
  }

  return (
    <StepperRow
      title={t("trips.settings.speed", { speed: formatter.formatSpeed(speedKmh).text })}
      subtitle={t("trips.settings.speedDetail", {
        model: inputs.model.model,
        power: formatter.formatPower(powerKW).text,
      })}
      decrement={{ label: t("trips.settings.slower"), isDisabled: inputs.speedKmh <= minKmh }}
      increment={{ label: t("trips.settings.faster"), isDisabled: inputs.speedKmh >= maxKmh }}
      onStep={stepSpeed}
    />
  );
}

function BatteryStepper({ battery }: { battery: PlanningBattery }): ReactElement {
  const { planner } = useStores();
  const formatter = useFormatter();
  const nowMs = useNow(10_000);
  const { batteryPct } = battery;
  const age = battery.source === "lastKnown" ? formatter.formatInterval(nowMs - battery.receivedAtMs) : "";
  return (
    <StepperRow
      title={t("trips.settings.battery", { level: formatter.formatPercent(batteryPct).text })}
      subtitle={t(`trips.settings.batterySource.${battery.source}`, { age })}
      decrement={{
        label: t("trips.settings.lessBattery"),
        isDisabled: battery.source === "live" || batteryPct <= BATTERY_STEP_PCT,
      }}
      increment={{
        label: t("trips.settings.moreBattery"),
        isDisabled: battery.source === "live" || batteryPct >= 100,
      }}
      onStep={(direction) => planner.setBatteryLevel(getNextStep(batteryPct, BATTERY_STEP_PCT, direction))}
    />
  );
}

export function PlanningSettings(): ReactElement {
  const { mapSettings } = useStores();
  const inputs = usePlanningInputs();
  const usesBoatFigures = useStore(mapSettings, (settings) => settings.usesBoatFigures);
  return (
    <>
      {inputs.modelNames.length > 1 && <ModelStepper inputs={inputs} />}
      <SpeedStepper inputs={inputs} />
      <BatteryStepper battery={inputs.battery} />
      {inputs.hasBoatFigures && (
        <View style={styles.flushRow}>
          <SwitchRow
            title={t("trips.settings.boatFigures")}
            subtitle={t("trips.settings.boatFiguresDetail")}
            isOn={usesBoatFigures}
            onChange={(isOn) => mapSettings.update({ usesBoatFigures: isOn })}
          />
        </View>
      )}
    </>
  );
}

// Cancels the row's own padding, which is meant for a card.
const styles = StyleSheet.create({ flushRow: { marginHorizontal: -SPACE.card, marginVertical: -SPACE.s } });
