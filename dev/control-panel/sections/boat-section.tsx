import type { ReactElement } from "react";
import { CRUISE_THROTTLE_PCT } from "../../entry/preview";
import { Chip, ChipRow, PanelSection, PercentChips, type SectionProps, usePolledValue } from "../controls";

export function BoatSection({ preview: { boat } }: SectionProps): ReactElement {
  const throttlePct = usePolledValue(() => boat.getSettings().throttlePct);
  return (
    <PanelSection title="Boat">
      <ChipRow>
        <Chip label="Cruise" onPress={() => boat.setThrottle(CRUISE_THROTTLE_PCT)} />
        <Chip label="Turn around" onPress={boat.turnAround} />
        <Chip label="Back to the harbour" onPress={boat.reset} />
      </ChipRow>
      <PercentChips
        label="Throttle"
        options={[0, 20, CRUISE_THROTTLE_PCT, 70, 100]}
        value={throttlePct}
        onChange={boat.setThrottle}
      />
      <PercentChips label="Battery" options={[10, 25, 50, 75, 100]} onChange={boat.setBatteryPct} />
    </PanelSection>
  );
}
