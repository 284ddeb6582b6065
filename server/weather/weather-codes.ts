import type { ForecastStep, WeatherCondition } from "@leeway/contract/weather";

/** The WMO codes that Open-Meteo uses. A higher code is the more significant weather. */
const WEATHER_CODES: Record<number, [WeatherCondition, description: string]> = {
  0: ["clear", "Clear sky"],
  1: ["clear", "Mainly clear"],
  2: ["partlyCloudy", "Partly cloudy"],
  3: ["cloudy", "Overcast"],
  45: ["fog", "Fog"],
  48: ["fog", "Freezing fog"],
  51: ["drizzle", "Light drizzle"],
  53: ["drizzle", "Drizzle"],
  55: ["drizzle", "Heavy drizzle"],
  56: ["drizzle", "Light freezing drizzle"],
  57: ["drizzle", "Freezing drizzle"],
  61: ["rain", "Light rain"],
  63: ["rain", "Rain"],
  65: ["rain", "Heavy rain"],
  66: ["rain", "Light freezing rain"],
  67: ["rain", "Freezing rain"],
  71: ["snow", "Light snow"],
  73: ["snow", "Snow"],
  75: ["snow", "Heavy snow"],
  77: ["snow", "Snow grains"],
  80: ["rain", "Light showers"],
  81: ["rain", "Showers"],
  82: ["rain", "Violent showers"],
  85: ["snow", "Light snow showers"],
  86: ["snow", "Heavy snow showers"],
  95: ["thunderstorm", "Thunderstorm"],
  96: ["thunderstorm", "Thunderstorm with hail"],
  97: ["thunderstorm", "Heavy thunderstorm"],
  99: ["thunderstorm", "Thunderstorm with heavy hail"],
};

export function describeWeatherCode(code: number | null): Pick<ForecastStep, "condition" | "description"> {
  const entry = code === null ? undefined : WEATHER_CODES[code];
  const [condition, description] = entry ?? ["unknown", "No sky forecast"];
  return { description, condition };
}
