import { POI_KINDS } from "@leeway/contract/pois";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { DataCredit } from "@/components/common/data-credit";
import { Sheet } from "@/components/common/sheet";
import { POI_APPEARANCE } from "@/components/map/poi-appearance";
import { useStores } from "@/composition/app-context";
import { ChoiceTabs, ListGroup, ListRow, SectionLabel, SwitchRow } from "@/design-system";
import { t } from "@/i18n";
import { BackgroundTrackingSwitch } from "@/screens/outings/background-tracking-switch";

const RING_CENTERS = ["position", "tripStart"] as const;

export function MapOptionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const { mapSettings } = useStores();
  const { layers, ringCenter, isRoundTrip } = useStore(mapSettings);

  function openDealers(): void {
    onClose();
    navigation.navigate("Dealers");
  }

  return (
    <Sheet title={t("map.layers.title")} onClose={onClose}>
      <BackgroundTrackingSwitch />
      <SectionLabel>{t("map.layers.ring")}</SectionLabel>
      <ChoiceTabs
        label={t("map.layers.ringCenter")}
        options={RING_CENTERS.map((value) => ({ value, label: t(`map.layers.${value}`) }))}
        value={ringCenter}
        onChange={(value) => mapSettings.update({ ringCenter: value })}
      />
      <ListGroup>
        <SwitchRow
          icon="sync-alt"
          title={t("map.layers.roundTrip")}
          subtitle={t("map.layers.roundTripDetail")}
          isOn={isRoundTrip}
          onChange={(isOn) => mapSettings.update({ isRoundTrip: isOn })}
        />
      </ListGroup>
      <SectionLabel>{t("map.layers.pois")}</SectionLabel>
      <ListGroup>
        {POI_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            {...POI_APPEARANCE[kind]}
            title={t(`map.layers.${kind}`)}
            isOn={layers[kind]}
            onChange={(isOn) => mapSettings.update({ layers: { ...layers, [kind]: isOn } })}
          />
        ))}
        <ListRow icon="format-list-bulleted" title={t("map.layers.dealerList")} onPress={openDealers} />
      </ListGroup>
      <DataCredit text={t("map.layers.credit")} />
    </Sheet>
  );
}
