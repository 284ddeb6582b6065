import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { ControlOutline } from "@/components/map/control-outline";
import { useStores } from "@/composition/app-context";
import { useLinkOpener } from "@/composition/use-link-opener";
import { ActionButton, RADIUS, RoundButton, useSnackbar } from "@/design-system";
import { t } from "@/i18n";

export function LocateButton({ onLocate }: { onLocate(): void }): ReactElement {
  const { location } = useStores();
  const openLink = useLinkOpener();
  const showMessage = useSnackbar();
  const permission = useStore(location, (state) => state.permission);
  const [isExplaining, setIsExplaining] = useState(false);

  async function locatePhone(): Promise<void> {
    if (permission !== "granted" && (await location.requestPermission()) !== "granted") {
      setIsExplaining(true);
      return;
    }
    onLocate();
    const { position, isUnavailable } = location.getState();
    if (!position) showMessage(t(isUnavailable ? "map.locationUnavailable" : "map.locating"));
  }

  const label = t("map.centerOnPosition");
  return (
    <>
      {permission === "undetermined" ? (
        <ControlOutline style={{ borderRadius: RADIUS.tile }}>
          <ActionButton
            label={label}
            icon="my-location"
            variant="secondary"
            isCompact
            onPress={locatePhone}
          />
        </ControlOutline>
      ) : (
        <ControlOutline>
          <RoundButton
            label={label}
            icon={permission === "granted" ? "my-location" : "location-disabled"}
            onPress={locatePhone}
          />
        </ControlOutline>
      )}
      {isExplaining && (
        <ConfirmationSheet
          title={t("map.locationDenied.title")}
          message={t("map.locationDenied.message")}
          confirmLabel={t("common.openSettings")}
          onConfirm={() => openLink((links) => links.openAppSettings())}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
