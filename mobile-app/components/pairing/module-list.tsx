import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { ListGroup, ListRow, SectionLabel, useColors } from "@/design-system";
import type { DiscoveredModule } from "@/domain/ports/module-link";
import { t } from "@/i18n";

const STRONG_SIGNAL_DBM = -67;
const FAIR_SIGNAL_DBM = -80;

interface ModuleListProps {
  modules: readonly DiscoveredModule[];
  selectedBleId: string | undefined;
  onSelect(module: DiscoveredModule): void;
}

function describeSignal(rssiDbm: number): string {
  if (rssiDbm >= STRONG_SIGNAL_DBM) return t("pairing.signal.strong");
  return t(rssiDbm >= FAIR_SIGNAL_DBM ? "pairing.signal.fair" : "pairing.signal.weak");
}

export function SearchingRow(texts: { title: string; subtitle: string }): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      icon="bluetooth-searching"
      {...texts}
      trailing={<ActivityIndicator aria-hidden color={colors.water.accent} />}
    />
  );
}

export function ModuleList({ modules, selectedBleId, onSelect }: ModuleListProps): ReactElement {
  return (
    <>
      <SectionLabel>{t("pairing.nearbyModules")}</SectionLabel>
      <ListGroup>
        {modules.length === 0 && (
          <SearchingRow title={t("pairing.searching")} subtitle={t("pairing.searchingHint")} />
        )}
        {modules.map((module) => (
          <ListRow
            key={module.bleId}
            icon="bluetooth"
            tone={module.bleId === selectedBleId ? "water" : "neutral"}
            title={module.name}
            subtitle={describeSignal(module.rssiDbm)}
            isSelected={module.bleId === selectedBleId}
            onPress={() => onSelect(module)}
          />
        ))}
      </ListGroup>
    </>
  );
}
