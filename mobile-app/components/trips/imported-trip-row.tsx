import type { ReactElement } from "react";
import { useFormatter } from "@/components/common/formatter-context";
import { RouteThumbnail } from "@/components/trips/route-thumbnail";
import { Icon, ListRow, Touchable, useColors } from "@/design-system";
import type { ImportedTrip } from "@/domain/gpx/import-gpx";
import { t } from "@/i18n";

interface ImportedTripRowProps {
  trip: ImportedTrip;
  isChecked: boolean;
  onToggle(): void;
}

export function ImportedTripRow({ trip, isChecked, onToggle }: ImportedTripRowProps): ReactElement {
  const colors = useColors();
  const { name, source, waypoints, distanceKm, sourcePointCount } = trip;
  const pointCount =
    sourcePointCount > waypoints.length
      ? t("trips.import.simplified", { count: sourcePointCount })
      : t("trips.waypointCount", { count: waypoints.length });
  const distance = useFormatter().formatDistance(distanceKm).text;
  const subtitle = `${t(`trips.import.source.${source}`)} · ${distance}\n${pointCount}`;
  return (
    <Touchable
      role="checkbox"
      aria-label={`${name}, ${subtitle}`}
      aria-checked={isChecked}
      onPress={onToggle}
    >
      <ListRow
        title={name}
        subtitle={subtitle}
        leading={<RouteThumbnail path={waypoints} />}
        trailing={
          <Icon
            name={isChecked ? "check-box" : "check-box-outline-blank"}
            size={26}
            color={isChecked ? colors.energy.accent : colors.foregroundTertiary}
          />
        }
      />
    </Touchable>
  );
}
