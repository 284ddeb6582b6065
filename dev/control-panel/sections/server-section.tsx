import { type ReactElement, useEffect, useState } from "react";
import { ActionButton, AppText } from "@/design-system";
import { CRUISE_THROTTLE_PCT, controlClient } from "../../entry/preview";
import type { FakeApiSwitches } from "../../fake-api/fake-api";
import type { ControlStatus } from "../../servers/control-api";
import { Chip, ChipRow, PanelSection, type SectionProps } from "../controls";

/** Longer than the app's timeout. */
const LONG_DELAY_MS = 12_000;
/** The app first sees the boat at rest, and so knows where the outing starts. */
const DEPARTURE_DELAY_MS = 3_000;

function useControlStatus(): ControlStatus | null {
  const [status, setStatus] = useState<ControlStatus | null>(null);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await controlClient.send({ method: "GET", path: "/status" }).catch(() => null);
      setStatus(response && (response.body as ControlStatus));
    }, 1_000);
    return () => clearInterval(timer);
  }, []);
  return status;
}

function setSwitches(body: Partial<FakeApiSwitches>): void {
  void controlClient.send({ method: "PATCH", path: "/switches", body });
}

export function ServerSection({ preview }: SectionProps): ReactElement {
  const status = useControlStatus();
  const switches = status?.switches;

  async function startDemo(): Promise<void> {
    await preview.signInAsDemoOwner();
    await preview.pairDemoOutboard();
    setTimeout(() => preview.boat.setThrottle(CRUISE_THROTTLE_PCT), DEPARTURE_DELAY_MS);
  }

  return (
    <PanelSection title="Account">
      <ActionButton label="Sign in as the demo owner" onPress={startDemo} />
      <ChipRow label="Latest sign-in code">
        <AppText variant="rowTitle" selectable testID="latest-code">
          {status?.latestCode ?? "none yet"}
        </AppText>
      </ChipRow>
      {switches && (
        <ChipRow label="Fake API">
          <Chip
            label="Time out"
            isOn={switches.delayMs > 0}
            onPress={() => setSwitches({ delayMs: switches.delayMs > 0 ? 0 : LONG_DELAY_MS })}
          />
          <Chip
            label="Fail"
            isOn={switches.isFailing}
            onPress={() => setSwitches({ isFailing: !switches.isFailing })}
          />
          <Chip
            label="401"
            isOn={switches.isUnauthorized}
            onPress={() => setSwitches({ isUnauthorized: !switches.isUnauthorized })}
          />
        </ChipRow>
      )}
    </PanelSection>
  );
}
