import type { ReactElement } from "react";
import { useStore } from "zustand";
import { StackPage } from "@/components/common/page";
import { useDebouncedValue } from "@/components/common/use-debounced-value";
import { useNow } from "@/components/common/use-now";
import { CompassCard } from "@/components/compass/compass-card";
import { CompassIllustration } from "@/components/compass/compass-illustration";
import { PositionCards } from "@/components/compass/position-cards";
import { useStores } from "@/composition/app-context";
import { useLinkOpener } from "@/composition/use-link-opener";
import { ChoiceTabs, EmptyState, Notice, useAnnouncement } from "@/design-system";
import { northReferenceSchema } from "@/domain/compass/north-reference";
import { getDeclinationDeg, getTrueHeadingDeg } from "@/domain/compass/true-heading";
import { t } from "@/i18n";
import { useMagneticHeading } from "@/screens/compass/use-heading";
import { usePosition } from "@/screens/location/use-position";

/** The sensor's accuracy can change several times a second. */
const CALIBRATION_DEBOUNCE_MS = 2_000;
const MAX_POSITION_AGE_MS = 30_000;

export function CompassScreen(): ReactElement {
  const openLink = useLinkOpener();
  const nowMs = useNow(5_000);
  const { position, permission, requestPermission } = usePosition();
  const { magneticDeg, isAccurate, isUnavailable } = useMagneticHeading();
  const { northReference } = useStores();
  const reference = useStore(northReference);
  const needsCalibration = useDebouncedValue(!isAccurate, CALIBRATION_DEBOUNCE_MS, false);
  useAnnouncement(needsCalibration ? t("compass.calibrate.title") : null);

  const declinationDeg = position && reference === "true" ? getDeclinationDeg(position) : null;
  const permissionActions = {
    undetermined: requestPermission,
    denied: () => openLink((links) => links.openAppSettings()),
    granted: undefined,
  };

  return (
    <StackPage title={t("compass.title")}>
      {isUnavailable ? (
        <EmptyState
          illustration={<CompassIllustration />}
          title={t("compass.unavailable.title")}
          message={t("compass.unavailable.message")}
        />
      ) : (
        <>
          <CompassCard
            headingDeg={
              magneticDeg === null || declinationDeg === null
                ? magneticDeg
                : getTrueHeadingDeg(magneticDeg, declinationDeg)
            }
            reference={declinationDeg === null ? "magnetic" : "true"}
          />
          <ChoiceTabs
            label={t("compass.reference")}
            options={northReferenceSchema.options.map((value) => ({
              value,
              label: t(`compass.references.${value}`),
            }))}
            value={reference}
            onChange={northReference.set}
          />
          {needsCalibration && (
            <Notice
              tone="warning"
              icon="screen-rotation"
              title={t("compass.calibrate.title")}
              detail={t("compass.calibrate.detail")}
            />
          )}
          {reference === "true" && !position && (
            <Notice
              tone="water"
              icon="location-searching"
              title={t("compass.needsPosition.title")}
              detail={t(`compass.needsPosition.${permission}`)}
              onPress={permissionActions[permission]}
            />
          )}
        </>
      )}
      {position && (
        <PositionCards position={position} isStale={nowMs - position.timestampMs > MAX_POSITION_AGE_MS} />
      )}
    </StackPage>
  );
}
