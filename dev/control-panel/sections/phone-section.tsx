import type { ReactElement } from "react";
import { AppText } from "@/design-system";
import type { FakePermission } from "../../fakes/device/fake-permission";
import {
  ChipRow,
  PanelSection,
  PercentChips,
  type SectionProps,
  ToggleChip,
  usePolledValue,
} from "../controls";

export function PhoneSection({ preview: { phone, stores } }: SectionProps): ReactElement | null {
  const batteryPct = usePolledValue(() => phone?.device.state.phoneBatteryPct);
  const notificationTitle = usePolledValue(() => phone?.device.notifications.at(-1)?.title);
  const openedUrl = usePolledValue(() => phone?.device.openedUrls.at(-1));
  if (!phone) return null;
  const { device, system } = phone;

  function setDenied(permission: FakePermission, isDenied: boolean): void {
    permission.setStatus(isDenied ? "denied" : "granted");
    void stores.location.refreshPermission();
  }

  function setInBackground(isInBackground: boolean): void {
    device.setInBackground(isInBackground);
    system.setForeground(!isInBackground);
  }

  return (
    <PanelSection title="Phone">
      <ChipRow>
        <ToggleChip label="Offline" onChange={(isOn) => system.setOnline(!isOn)} />
        <ToggleChip label="In the background" onChange={setInBackground} />
      </ChipRow>
      <ChipRow label="Deny">
        <ToggleChip label="Location" onChange={(isOn) => setDenied(device.permissions.location, isOn)} />
        <ToggleChip
          label="Background location"
          onChange={(isOn) => setDenied(device.permissions.backgroundLocation, isOn)}
        />
        <ToggleChip
          label="Notifications"
          onChange={(isOn) => setDenied(device.permissions.notifications, isOn)}
        />
      </ChipRow>
      <PercentChips
        label="Battery"
        options={[15, 25, 50, 80]}
        value={batteryPct}
        onChange={(phoneBatteryPct) => Object.assign(device.state, { phoneBatteryPct })}
      />
      {notificationTitle && <AppText variant="caption">{`Last notification: ${notificationTitle}`}</AppText>}
      {openedUrl && <AppText variant="caption">{`Last opened: ${openedUrl}`}</AppText>}
    </PanelSection>
  );
}
