import type { Coordinate } from "@leeway/contract/fields";
import { LIMITS } from "@leeway/contract/limits";
import { forecastStepSchema } from "@leeway/contract/weather";
import { RequestError } from "@/domain/api/request-error";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import {
  type Forecast,
  type ForecastLocation,
  findForecastNear,
  forecastSchema,
  listRemainingSteps,
  sortNewestFirst,
} from "@/domain/weather/forecast";
import type { CoreStores } from "@/stores/core-stores";
import type { ReadableStore } from "@/stores/readable-store";

const MAX_UNPINNED_COUNT = 10;
const MAX_PREFETCH_AGE_MS = 15 * MS_PER_MINUTE;

/** The cached forecasts by cell id. Read one with `findForecastNear`. */
export interface ForecastStore extends ReadableStore<ReadonlyMap<string, Forecast>> {
  /** Requests and caches the forecast. Rejects with `RequestError`, and then leaves the cache as it is. */
  fetch(location: ForecastLocation): Promise<Forecast>;
  /** Skips the request when a recent forecast is cached, and ignores its failure. Pin a saved trip's forecast. */
  prefetch(location: ForecastLocation, options?: { isPinned: boolean }): Promise<void>;
}

/** The centre of a cell of about 1 km, so that the server does not learn the exact position. */
function getCellCenter({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function getCellId(coordinate: Coordinate): string {
  const { lat, lon } = getCellCenter(coordinate);
  return `${lat},${lon}`;
}

function selectRetainedForecasts(forecasts: Iterable<Forecast>, nowMs: number): Forecast[] {
  const sorted = sortNewestFirst(forecasts);
  const isProtected = ({ isPinned, steps }: Forecast): boolean =>
    isPinned && listRemainingSteps(steps, nowMs).length > 0;
  return [
    ...sorted.filter(isProtected).slice(0, LIMITS.trips),
    ...sorted.filter((forecast) => !isProtected(forecast)).slice(0, MAX_UNPINNED_COUNT),
  ];
}

export function createForecastStore({
  userStorage,
  session,
}: Pick<CoreStores, "userStorage" | "session">): ForecastStore {
  const cache = userStorage.createCollection("forecasts", forecastSchema);

  function putForecast(forecast: Forecast): void {
    const cellId = getCellId(forecast);
    const others = [...cache.getState().values()].filter((other) => getCellId(other) !== cellId);
    const retained = selectRetainedForecasts([forecast, ...others], Date.now());
    cache.replaceAll(new Map(retained.map((entry) => [getCellId(entry), entry])));
  }

  async function fetchForecast(location: ForecastLocation): Promise<Forecast> {
    const { lat, lon } = getCellCenter(location);
    const steps = await session.api.get(`/weather?lat=${lat}&lon=${lon}`, forecastStepSchema.array());
    const isPinned = cache.getState().get(getCellId(location))?.isPinned ?? false;
    const forecast = { lat, lon, name: location.name, fetchedAtMs: Date.now(), isPinned, steps };
    putForecast(forecast);
    return forecast;
  }

  async function refreshOldForecast(location: ForecastLocation): Promise<void> {
    const cached = findForecastNear(cache.getState(), location);
    if (cached && Date.now() - cached.fetchedAtMs < MAX_PREFETCH_AGE_MS) return;
    try {
      await fetchForecast(location);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
    }
  }

  return {
    ...cache,
    fetch: fetchForecast,
    async prefetch(location, options) {
      await refreshOldForecast(location);
      const forecast = findForecastNear(cache.getState(), location);
      if (forecast && options?.isPinned) putForecast({ ...forecast, isPinned: true });
    },
  };
}
