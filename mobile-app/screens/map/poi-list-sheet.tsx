import type { Coordinate } from "@leeway/contract/fields";
import type { Poi } from "@leeway/contract/pois";
import { type ReactElement, useState } from "react";
import { DataCredit } from "@/components/common/data-credit";
import { useFormatter } from "@/components/common/formatter-context";
import { Sheet } from "@/components/common/sheet";
import { POI_APPEARANCE } from "@/components/map/poi-appearance";
import { ActionButton, ListGroup, ListRow, Notice, SectionLabel, Skeleton } from "@/design-system";
import { getDistanceKm } from "@/domain/geo/geodesy";
import { t } from "@/i18n";
import { PoiDetails } from "@/screens/map/poi-details";
import type { PoiEntries } from "@/screens/map/use-poi-entries";

/** The sheet is not virtualised. */
const PAGE_SIZE = 20;

interface PoiListProps {
  pois: PoiEntries;
  center: Coordinate;
  onSelect(poi: Poi): void;
}

function PoiList({ pois, center, onSelect }: PoiListProps): ReactElement {
  const { formatDistance } = useFormatter();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const rows = pois.items
    .map((poi) => ({ poi, distanceKm: getDistanceKm(center, poi) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);

  if (rows.length === 0) {
    if (pois.isFetching) return <Skeleton label={t("common.loading")} rowCount={3} />;
    if (pois.hasFailed) {
      const action = { label: t("common.retry"), onPress: pois.retry };
      return <Notice tone="warning" icon="error-outline" title={t("map.poisFailed")} action={action} />;
    }
    return (
      <Notice tone="neutral" icon="search-off" title={t("map.list.empty")} detail={t("map.list.emptyHint")} />
    );
  }
  return (
    <>
      <SectionLabel>{t("map.list.order")}</SectionLabel>
      <ListGroup>
        {rows.slice(0, rowCount).map(({ poi, distanceKm }) => (
          <ListRow
            key={poi.id}
            {...POI_APPEARANCE[poi.kind]}
            title={poi.name}
            subtitle={`${formatDistance(distanceKm).text} · ${t(`map.poi.${poi.kind}`)}`}
            onPress={() => onSelect(poi)}
          />
        ))}
      </ListGroup>
      {rows.length > rowCount && (
        <ActionButton
          label={t("map.list.more")}
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      <DataCredit text={t("map.layers.credit")} />
    </>
  );
}

/** The map's points of interest as text, since screen readers get no labels from native markers. */
export function PoiListSheet({
  onClose,
  ...listProps
}: Omit<PoiListProps, "onSelect"> & { onClose(): void }): ReactElement {
  const [poi, setPoi] = useState<Poi | null>(null);
  // The details replace the list, because iOS presents only one modal at a time.
  return poi ? (
    <Sheet title={poi.name} onClose={() => setPoi(null)}>
      <PoiDetails poi={poi} onLeave={onClose} />
    </Sheet>
  ) : (
    <Sheet title={t("map.list.title")} onClose={onClose}>
      <PoiList {...listProps} onSelect={setPoi} />
    </Sheet>
  );
}
