import type { Coordinate } from "@leeway/contract/fields";
import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { useNow } from "@/components/common/use-now";
import { useStores } from "@/composition/app-context";
import { Notice } from "@/design-system";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/domain/units/conversions";
import { findForecastNear } from "@/domain/weather/forecast";
import { findStrongWind } from "@/domain/weather/wind";
import { t } from "@/i18n";

/** A plan has no departure time, so the check covers a departure within this many hours. */
const DEPARTURE_WINDOW_H = 3;
const CLOCK_INTERVAL_MS = 5 * MS_PER_MINUTE;

export function WindNotice({
  start,
  durationH,
}: {
  start: Coordinate;
  durationH: number;
}): ReactElement | null {
  const { forecasts, systemStatus } = useStores();
  const formatter = useFormatter();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const isOnline = useStore(systemStatus, (status) => status.isOnline);
  const forecast = useStore(forecasts, (cache) => findForecastNear(cache, start));
  const { lat, lon } = start;
  useFocusEffect(
    useCallback(() => {
      if (isOnline) void forecasts.prefetch({ lat, lon, name: t("map.layers.tripStart") });
    }, [forecasts, lat, lon, isOnline]),
  );

  const wind =
    forecast && findStrongWind(forecast.steps, nowMs, nowMs + (DEPARTURE_WINDOW_H + durationH) * MS_PER_HOUR);
  if (!wind) return null;
  const speed = formatter.formatSpeed(wind.peakKmh, 0).text;
  return (
    <Notice
      tone={wind.level === "warning" ? "danger" : "warning"}
      icon="air"
      title={t(`trips.wind.${wind.level}`)}
      detail={
        wind.startMs <= nowMs
          ? t("trips.wind.detailNow", { speed })
          : t("trips.wind.detail", { speed, time: formatter.formatTime(wind.startMs) })
      }
    />
  );
}
