import type { ReactElement } from "react";
import { AppText } from "@/design-system";
import { SIMULATED_MODULES } from "../../fakes/module-simulator/module-simulator";
import { Chip, ChipRow, PanelSection, PercentChips, type SectionProps, ToggleChip } from "../controls";

const ALARMS = { L60: "Info", B12: "Warning", M21: "Critical", X99: "Unknown" };

export function ModuleSection({ preview: { simulator } }: SectionProps): ReactElement {
  return (
    <PanelSection title="Module">
      {SIMULATED_MODULES.map(({ name, code }) => (
        <AppText key={name} variant="caption" selectable>{`${name}: code ${code}`}</AppText>
      ))}
      <ChipRow>
        <ToggleChip
          label="Stop frames"
          onChange={(isOn) => (isOn ? simulator.stopFrames() : simulator.startFrames())}
        />
        <ToggleChip label="Out of range" onChange={(isOn) => simulator.setInRange(!isOn)} />
      </ChipRow>
      <ChipRow label="Alarm">
        {Object.entries(ALARMS).map(([code, label]) => (
          <Chip key={code} label={label} onPress={() => simulator.raiseAlarm(code)} />
        ))}
        <Chip label="Clear all" onPress={simulator.clearAlarms} />
      </ChipRow>
      <ChipRow label="Bluetooth">
        <Chip label="On" onPress={() => simulator.setBluetoothState("ready")} />
        <Chip label="Off" onPress={() => simulator.setBluetoothState("poweredOff")} />
        <Chip label="Denied" onPress={() => simulator.setBluetoothState("permissionDenied")} />
      </ChipRow>
      <PercentChips
        label="Fail the next transfer at"
        options={[10, 40, 90]}
        onChange={simulator.failTransferAt}
      />
    </PanelSection>
  );
}
