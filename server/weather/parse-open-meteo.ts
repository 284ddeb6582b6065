import { coordinateSchema } from "@leeway/contract/fields";
import * as z from "zod";
import type { SkippedRecord } from "../imports/import-records";
import { parseRecord } from "../imports/parse-record";
import { buildStoredForecast } from "./build-stored-forecast";
import { buildForecastSteps, type ForecastHour } from "./forecast-steps";
import type { StoredForecast } from "./repository";

const speedUnitSchema = z.enum(["m/s", "km/h", "mp/h", "mph", "kn"]);

const METRES_PER_SECOND: Record<z.infer<typeof speedUnitSchema>, number> = {
  "m/s": 1,
  "km/h": 1 / 3.6,
  "mp/h": 0.44704,
  mph: 0.44704,
  kn: 1852 / 3600,
};

/** Open-Meteo answers with the spelling that the request used. */
const VARIABLE_ALIASES: Record<string, string> = {
  windspeed_10m: "wind_speed_10m",
  winddirection_10m: "wind_direction_10m",
  windgusts_10m: "wind_gusts_10m",
  weathercode: "weather_code",
};

function createVariablesSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.infer<z.ZodObject<Shape>>> {
  return z.preprocess(
    (variables) =>
      variables instanceof Object
        ? Object.fromEntries(
            Object.entries(variables).map(([name, value]) => [VARIABLE_ALIASES[name] ?? name, value]),
          )
        : variables,
    z.object(shape),
  );
}

/** The ranges catch placeholders for missing values, such as -999. */
function createSeriesSchema(min: number, max: number): z.ZodType<(number | null)[]> {
  return z.number().min(min).max(max).nullable().array();
}

/** 2100-01-01. It catches Unix times in milliseconds. */
const MAX_UNIX_TIME = 4_102_444_800;

const timeSchema = z.union(
  [
    z
      .string()
      .regex(/^(19[7-9]|20\d)\d-/)
      .transform((time) => time.replace(" ", "T"))
      .pipe(z.iso.datetime({ local: true, offset: true })),
    z.int().min(0).max(MAX_UNIX_TIME),
  ],
  "expected an ISO 8601 time or Unix seconds",
);

const locationSchema = z.object({
  latitude: coordinateSchema.shape.lat,
  longitude: coordinateSchema.shape.lon,
  utc_offset_seconds: z.int().min(-86_400).max(86_400),
  hourly: createVariablesSchema({
    time: timeSchema.array(),
    temperature_2m: createSeriesSchema(-150, 150),
    wind_speed_10m: createSeriesSchema(0, 500),
    wind_direction_10m: createSeriesSchema(0, 360),
    wind_gusts_10m: createSeriesSchema(0, 500).optional(),
    weather_code: createSeriesSchema(0, 99).optional(),
  }),
  hourly_units: createVariablesSchema({
    temperature_2m: z.enum(["°C", "°F"]),
    wind_speed_10m: speedUnitSchema,
    // Open-Meteo writes "undefined" for a variable that the model lacks.
    wind_gusts_10m: z.enum([...speedUnitSchema.options, "undefined"]).optional(),
  }),
});

/** An ISO time without an offset is local. A Unix time is always UTC. */
function parseTimeMs(time: string | number, utcOffsetSeconds: number): number {
  if (typeof time === "number") return time * 1000;
  const hasOffset = /(Z|[+-]\d\d:\d\d)$/.test(time);
  return hasOffset ? Date.parse(time) : Date.parse(`${time}Z`) - utcOffsetSeconds * 1000;
}

function convertValue(value: number | null | undefined, convert: (value: number) => number): number | null {
  return typeof value === "number" ? Number(convert(value).toFixed(2)) : null;
}

function listHours({
  hourly,
  hourly_units: units,
  utc_offset_seconds,
}: z.infer<typeof locationSchema>): ForecastHour[] {
  const gustUnit = speedUnitSchema.catch(units.wind_speed_10m).parse(units.wind_gusts_10m);
  return hourly.time.map((time, index) => ({
    startMs: parseTimeMs(time, utc_offset_seconds),
    tempC: convertValue(hourly.temperature_2m[index], (value) =>
      units.temperature_2m === "°F" ? (value - 32) / 1.8 : value,
    ),
    windMs: convertValue(
      hourly.wind_speed_10m[index],
      (value) => value * METRES_PER_SECOND[units.wind_speed_10m],
    ),
    windDeg: hourly.wind_direction_10m[index] ?? null,
    gustMs: convertValue(hourly.wind_gusts_10m?.[index], (value) => value * METRES_PER_SECOND[gustUnit]),
    weatherCode: hourly.weather_code?.[index] ?? null,
  }));
}

function parseLocation(input: unknown, location: string): StoredForecast | SkippedRecord {
  const forecast = parseRecord(locationSchema, input, location);
  const { time: times } = forecast.hourly;
  for (const [name, series] of Object.entries(forecast.hourly)) {
    if (series && series.length !== times.length) {
      throw new Error(`${location}: hourly.${name} has ${series.length} values for ${times.length} times`);
    }
  }

  const hours = listHours(forecast);
  const unorderedIndex = hours.findIndex(
    (hour, index) => hour.startMs <= (hours[index - 1]?.startMs ?? -Infinity),
  );
  if (unorderedIndex >= 0) {
    throw new Error(`${location}: hourly.time ${times[unorderedIndex]} is not later than the time before it`);
  }

  const steps = buildForecastSteps(hours);
  if (steps.length === 0) return { skipReason: "no temperature or wind values" };
  return buildStoredForecast({ lat: forecast.latitude, lon: forecast.longitude }, steps);
}

/** `json` is the response for one location, or an array of them. */
export function parseOpenMeteo(json: unknown, path: string): (StoredForecast | SkippedRecord)[] {
  return [json].flat().map((input, index) => parseLocation(input, `${path}, location ${index + 1}`));
}
