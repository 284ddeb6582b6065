import type { Product } from "@leeway/contract/products";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { PreconditionList } from "@/components/firmware/precondition-list";
import { useServices, useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { SectionLabel } from "@/design-system";
import { checkPreconditions } from "@/domain/firmware/preconditions";
import { t } from "@/i18n";

const PHONE_BATTERY_POLL_INTERVAL_MS = 2_000;

export function PreconditionSection({ outboard }: { outboard: Product }): ReactElement {
  const { phoneBattery } = useServices();
  const { pairings, connection, telemetry } = useStores();
  const isActive = useStore(pairings, ({ activeOutboard }) => activeOutboard?.id === outboard.id);
  const isConnected = useStore(connection, ({ status }) => isActive && status === "connected");
  const socPct = useFocusedStore(telemetry, ({ readings }) => readings.socPct);
  const throttlePct = useFocusedStore(telemetry, ({ readings }) => readings.throttlePct);
  const { data: phoneBatteryPct = null } = useQuery({
    queryKey: ["phone-battery"],
    queryFn: () => phoneBattery.getLevelPct(),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: PHONE_BATTERY_POLL_INTERVAL_MS,
  });
  return (
    <>
      <SectionLabel>{t("firmware.preconditions.heading")}</SectionLabel>
      <PreconditionList
        preconditions={checkPreconditions({ isConnected, socPct, throttlePct, phoneBatteryPct })}
      />
    </>
  );
}
