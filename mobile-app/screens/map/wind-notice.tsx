import type { Coordinate } from "@leeway/contract/fields";
import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { useNow } from "@/components/common/use-now";
import { WIND_APPEARANCE } from "@/components/weather/weather-view-model";
import { buildWindOutlook } from "@/components/weather/wind-outlook";
import { useStores } from "@/composition/app-context";
import { Notice } from "@/design-system";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/domain/units/conversions";
import { findForecastNear } from "@/domain/weather/forecast";
import { t } from "@/i18n";

/** A plan has no departure time, so the check covers a departure within this many hours. */
const DEPARTURE_WINDOW_H = 3;
const CLOCK_INTERVAL_MS = 5 * MS_PER_MINUTE;

interface WindNoticeProps {
  start: Coordinate;
  durationH: number;
  isCompact: boolean;
}

export function WindNotice({ start, durationH, isCompact }: WindNoticeProps): ReactElement | null {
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

  const endMs = nowMs + (DEPARTURE_WINDOW_H + durationH) * MS_PER_HOUR;
  const outlook = forecast && buildWindOutlook(forecast.steps, formatter, nowMs, endMs);
  if (!outlook) return null;
  const { level, title, peakSpeed, earlierCaution } = outlook;
  return (
    <Notice
      isCompact={isCompact}
      {...WIND_APPEARANCE[level]}
      title={title}
      detail={[t("trips.panel.wind", { speed: peakSpeed }), earlierCaution].filter(Boolean).join("\n")}
    />
  );
}
