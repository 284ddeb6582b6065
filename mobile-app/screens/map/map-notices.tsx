import type { ReactElement } from "react";
import { useStore } from "zustand";
import { MapBanner } from "@/components/map/map-banner";
import { PoiFailureNotice } from "@/components/map/poi-failure-notice";
import { useStores } from "@/composition/app-context";
import { t } from "@/i18n";
import type { PoiEntries } from "@/screens/map/use-poi-entries";

export function MapNotices({ pois }: { pois: PoiEntries }): ReactElement {
  const isOnline = useStore(useStores().systemStatus, (status) => status.isOnline);
  return (
    <>
      <MapBanner icon="info" label={t("map.disclaimer")} />
      {!isOnline && <MapBanner icon="cloud-off" tone="warning" label={t("map.offline")} />}
      {isOnline && pois.hasFailed && <PoiFailureNotice onRetry={pois.retry} />}
    </>
  );
}
