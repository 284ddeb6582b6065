import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { StackPage } from "@/components/common/page";
import { useNow } from "@/components/common/use-now";
import { findNearestPoint } from "@/components/gauges/chart-geometry";
import { HistoryChart } from "@/components/gauges/history-chart";
import { ChartIllustration } from "@/components/illustrations/chart-illustration";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { AppText, EmptyState } from "@/design-system";
import { t } from "@/i18n";

const SCROLL_INTERVAL_MS = 5_000;

export function GaugesScreen(): ReactElement {
  const { telemetry, connection } = useStores();
  const formatter = useFormatter();
  const endMs = useNow(SCROLL_INTERVAL_MS);
  const history = useFocusedStore(telemetry, (state) => state.history);
  const readings = useFocusedStore(telemetry, (state) => state.readings);
  const isLive = useStore(connection, ({ status }) => status === "connected");
  const [cursorMs, setCursorMs] = useState<number | null>(null);

  if (history.length === 0) {
    return (
      <StackPage title={t("gauges.title")}>
        <EmptyState
          illustration={<ChartIllustration />}
          title={t("gauges.emptyTitle")}
          message={t("gauges.emptyMessage")}
        />
      </StackPage>
    );
  }

  const liveValues = isLive ? readings : undefined;
  const values = cursorMs === null ? liveValues : findNearestPoint(history, cursorMs);
  const cursorText = cursorMs === null ? null : formatter.formatTime(cursorMs);
  const shared = { endMs, cursorMs, cursorText, onCursorChange: setCursorMs };
  return (
    <StackPage title={t("gauges.title")}>
      <HistoryChart
        {...shared}
        label={t("gauges.battery")}
        tone="energy"
        minTopValue={100}
        points={history.map(({ timeMs, socPct }) => ({ timeMs, value: socPct }))}
        readout={formatter.formatPercent(values?.socPct ?? null)}
      />
      <HistoryChart
        {...shared}
        label={t("gauges.power")}
        tone="warning"
        minTopValue={1}
        points={history.map(({ timeMs, powerKW }) => ({ timeMs, value: powerKW }))}
        readout={formatter.formatPower(values?.powerKW ?? null)}
      />
      <HistoryChart
        {...shared}
        label={t("gauges.speed")}
        tone="water"
        minTopValue={4}
        points={history.map(({ timeMs, speedKmh }) => ({
          timeMs,
          value: speedKmh === null ? null : formatter.convertFromKm(speedKmh),
        }))}
        readout={formatter.formatSpeed(values?.speedKmh ?? null)}
      />
      <AppText variant="secondary" style={styles.hint}>
        {t("gauges.hint")}
      </AppText>
    </StackPage>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: "center" } });
