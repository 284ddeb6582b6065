import type { Poi } from "@leeway/contract/pois";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { DataCredit } from "@/components/common/data-credit";
import { useFormatter } from "@/components/common/formatter-context";
import { POI_APPEARANCE } from "@/components/map/poi-appearance";
import { useStores } from "@/composition/app-context";
import { useLinkOpener } from "@/composition/use-link-opener";
import { ActionButton, ListGroup, ListRow, Pill, SPACE } from "@/design-system";
import { getDistanceKm } from "@/domain/geo/geodesy";
import { t } from "@/i18n";
import { DealerDetailsRow } from "@/screens/map/dealer-details-row";
import { usePlanEditor } from "@/screens/map/use-plan-editor";

/** The content of a sheet. `onLeave` closes it. */
export function PoiDetails({ poi, onLeave }: { poi: Poi; onLeave(): void }): ReactElement {
  const formatter = useFormatter();
  const openLink = useLinkOpener();
  const { appendWaypoint } = usePlanEditor();
  const distance = useStore(
    useStores().location,
    ({ position }) => position && formatter.formatDistance(getDistanceKm(position, poi)).text,
  );
  const { kind, address, cuisine, openingHours, hasFee, phone, website } = poi;

  function addToTrip(): void {
    appendWaypoint(poi);
    onLeave();
  }

  return (
    <>
      <View style={styles.pills}>
        <Pill {...POI_APPEARANCE[kind]} label={t(`map.poi.${kind}`)} />
        {distance && <Pill icon="near-me" isRaised label={t("map.poi.distance", { distance })} />}
      </View>
      <ListGroup>
        {address ? <ListRow icon="place" title={address} /> : null}
        {cuisine ? <ListRow icon="restaurant-menu" title={cuisine} /> : null}
        {openingHours ? (
          <ListRow icon="schedule" title={openingHours} subtitle={t("map.poi.openingHours")} />
        ) : null}
        {hasFee !== null && (
          <ListRow icon="payments" title={t(hasFee ? "map.poi.hasFee" : "map.poi.isFree")} />
        )}
        {phone ? (
          <ListRow
            icon="call"
            title={phone}
            subtitle={t("map.poi.call")}
            onPress={() => openLink((links) => links.openDialer(phone))}
          />
        ) : null}
        {website ? (
          <ListRow
            icon="language"
            title={t("map.poi.website")}
            onPress={() => openLink((links) => links.openUrl(website))}
          />
        ) : null}
        {kind === "dealer" && <DealerDetailsRow poi={poi} onLeave={onLeave} />}
      </ListGroup>
      <ActionButton label={t("map.poi.addToTrip")} icon="add-location-alt" onPress={addToTrip} />
      {kind !== "dealer" && <DataCredit text={t("map.poi.credit")} />}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
});
