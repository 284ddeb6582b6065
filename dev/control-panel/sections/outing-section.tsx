import type { ReactElement } from "react";
import { loadDownstreamOuting } from "../../simulation/load-downstream-outing";
import { OUTBOUND_COURSE_DEG } from "../../simulation/route";
import { Chip, ChipRow, PanelSection, type SectionProps, usePolledValue } from "../controls";

/** Positive values help on the way out. */
const CURRENTS_KN = [-1, 0, 1, 2];
const WINDS_MS = [-8, 0, 8];
const INBOUND_COURSE_DEG = (OUTBOUND_COURSE_DEG + 180) % 360;

function formatPush(value: number, unit: string): string {
  return value === 0 ? "None" : `${Math.abs(value)} ${unit} ${value > 0 ? "out" : "home"}`;
}

export function OutingSection({ preview }: SectionProps): ReactElement {
  const { boat, stores, services } = preview;
  const currentKn = usePolledValue(() => {
    const { speedKn, towardDeg } = boat.getSettings().current;
    return towardDeg === INBOUND_COURSE_DEG ? -speedKn : speedKn;
  });
  const windMs = usePolledValue(() => {
    const { speedMs, fromDeg } = boat.getSettings().wind;
    return fromDeg === OUTBOUND_COURSE_DEG ? -speedMs : speedMs;
  });

  function setCurrent(pushKn: number): void {
    const towardDeg = pushKn < 0 ? INBOUND_COURSE_DEG : OUTBOUND_COURSE_DEG;
    boat.setConditions({ current: { speedKn: Math.abs(pushKn), towardDeg } });
  }

  function setWind(pushMs: number): void {
    const fromDeg = pushMs < 0 ? OUTBOUND_COURSE_DEG : INBOUND_COURSE_DEG;
    boat.setConditions({ wind: { speedMs: Math.abs(pushMs), fromDeg } });
  }

  async function startDownstreamOuting(): Promise<void> {
    if (!("userId" in stores.session.getState())) await preview.signInAsDemoOwner();
    await preview.pairDemoOutboard();
    await loadDownstreamOuting(stores, services, boat);
  }

  return (
    <PanelSection title="Outing">
      <ChipRow>
        <Chip label="Downstream, a minute before the warning" onPress={startDownstreamOuting} />
      </ChipRow>
      <ChipRow label="Current">
        {CURRENTS_KN.map((pushKn) => (
          <Chip
            key={pushKn}
            label={formatPush(pushKn, "kn")}
            isOn={pushKn === currentKn}
            onPress={() => setCurrent(pushKn)}
          />
        ))}
      </ChipRow>
      <ChipRow label="Wind">
        {WINDS_MS.map((pushMs) => (
          <Chip
            key={pushMs}
            label={formatPush(pushMs, "m/s")}
            isOn={pushMs === windMs}
            onPress={() => setWind(pushMs)}
          />
        ))}
      </ChipRow>
    </PanelSection>
  );
}
