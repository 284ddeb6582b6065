import { skipToken, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { RequestError } from "@/domain/api/request-error";
import { type Forecast, type ForecastLocation, findForecastNear } from "@/domain/weather/forecast";
import { getCellId } from "@/stores/aids/forecast-store";

const OFFLINE_ERROR = new RequestError({ kind: "offline" });

export interface ForecastState {
  /** The newest cached forecast near the location. It stays while a refresh runs or fails. */
  forecast: Forecast | undefined;
  /** Why the forecast could not be refreshed. */
  error: Error | null;
  isFetching: boolean;
  refresh(): void;
}

export function useForecast(location: ForecastLocation | null): ForecastState {
  const { forecasts, systemStatus } = useStores();
  const isOnline = useStore(systemStatus, (status) => status.isOnline);
  const cached = useStore(forecasts, (cache) => (location ? findForecastNear(cache, location) : undefined));
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["weather", location && getCellId(location)],
    queryFn: location ? () => forecasts.fetch(location) : skipToken,
  });
  return {
    forecast: cached ?? data,
    error: isOnline ? error : OFFLINE_ERROR,
    isFetching,
    refresh() {
      if (location) void refetch();
    },
  };
}
