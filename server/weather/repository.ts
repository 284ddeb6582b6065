export type ForecastRepository = object;
