import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { MapBanner } from "@/components/map/map-banner";
import { useStores } from "@/composition/app-context";
import { Touchable } from "@/design-system";
import { t } from "@/i18n";
import type { PoiEntries } from "@/screens/map/use-poi-entries";

export function MapNotices({ pois }: { pois: PoiEntries }): ReactElement {
  const isOnline = useStore(useStores().systemStatus, (status) => status.isOnline);
  return (
    <>
      <MapBanner icon="info" label={t("map.disclaimer")} />
      {!isOnline && <MapBanner icon="cloud-off" tone="warning" label={t("map.offline")} />}
      {isOnline && pois.hasFailed && (
        <Touchable onPress={pois.retry} style={styles.retry}>
          <MapBanner icon="refresh" tone="warning" label={t("map.poisFailedRetry")} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: "flex-start" } });
