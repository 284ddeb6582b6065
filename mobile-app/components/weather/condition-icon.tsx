import type { WeatherCondition } from "@leeway/contract/weather";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useColors } from "@/design-system";

const SUN_RAYS =
  "M16 3v3M16 26v3M3 16h3M26 16h3M6.8 6.8l2.1 2.1M23.1 23.1l2.1 2.1M6.8 25.2l2.1-2.1M23.1 8.9l2.1-2.1";
const MOON = "M14 6a10.2 10.2 0 1 0 12 12A8.6 8.6 0 0 1 14 6z";
const CLOUD = "M9 25a6 6 0 0 1-.7-12 8 8 0 0 1 15.4 1.6A5.2 5.2 0 0 1 23.4 25z";

/** Strokes under the cloud. */
const PRECIPITATION: Partial<Record<WeatherCondition, string>> = {
  fog: "M6 24h20M10 28.5h13",
  drizzle: "M11 24l-.5 1.5M17 26l-.5 1.5M23 24l-.5 1.5",
  rain: "M11 24l-2 5M17 24l-2 5M23 24l-2 5",
  snow: "M9 24.5v.1M16 24.5v.1M23 24.5v.1M12.5 29v.1M19.5 29v.1",
  thunderstorm: "M17 22l-3.5 4.2h5L15 30.5",
};

interface ConditionIconProps {
  condition: WeatherCondition;
  isNight: boolean;
}

/** Decorative: the description stands next to it. */
export function ConditionIcon({ condition, isNight }: ConditionIconProps): ReactElement {
  const { foregroundSecondary, warning, water } = useColors();
  const precipitation = PRECIPITATION[condition];
  const sky = isNight ? (
    <Path d={MOON} fill={water.accent} />
  ) : (
    <>
      <Circle cx={16} cy={16} r={6.5} fill={warning.accent} />
      <Path d={SUN_RAYS} stroke={warning.accent} strokeWidth={2.4} strokeLinecap="round" />
    </>
  );
  return (
    <Svg width={28} height={28} viewBox="0 0 32 32">
      {condition === "clear" && sky}
      {condition === "partlyCloudy" && <G transform="translate(10 -1) scale(0.7)">{sky}</G>}
      {condition === "partlyCloudy" && (
        <Path d={CLOUD} transform="translate(-1 7) scale(0.85)" fill={foregroundSecondary} />
      )}
      {condition === "cloudy" && <Path d={CLOUD} fill={foregroundSecondary} />}
      {precipitation && <Path d={CLOUD} transform="translate(0 -5)" fill={foregroundSecondary} />}
      {precipitation && (
        <Path
          d={precipitation}
          fill="none"
          stroke={condition === "thunderstorm" ? warning.accent : water.accent}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
