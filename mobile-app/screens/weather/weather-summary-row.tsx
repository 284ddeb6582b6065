import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormatter } from "@/components/common/formatter-context";
import { useNow } from "@/components/common/use-now";
import { buildStepViewModel, buildWindNotice } from "@/components/weather/weather-view-model";
import { ListRow } from "@/design-system";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { findCurrentStep } from "@/domain/weather/forecast";
import { t } from "@/i18n";
import { useOrigin } from "@/screens/location/use-origin";
import { useForecast } from "@/screens/weather/use-forecast";

export function WeatherSummaryRow(): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const nowMs = useNow(MS_PER_MINUTE);
  const { origin } = useOrigin(null);
  const { forecast, error } = useForecast(origin);
  const currentStep = forecast && findCurrentStep(forecast.steps, nowMs);
  const openWeather = (): void => navigation.navigate("Weather");

  if (!currentStep) {
    return (
      <ListRow
        title={t("weather.summary.empty")}
        subtitle={t("weather.summary.emptyHint")}
        icon="air"
        tone="water"
        onPress={openWeather}
      />
    );
  }

  const { temperature, wind, description } = buildStepViewModel(currentStep, forecast, formatter, nowMs);
  const windNotice = buildWindNotice(forecast.steps, formatter, nowMs);
  const age =
    error && t("weather.summary.age", { interval: formatter.formatInterval(nowMs - forecast.fetchedAtMs) });
  return (
    <ListRow
      title={t("weather.summary.title", { temperature, speed: wind.text })}
      subtitle={[origin?.name, windNotice?.title ?? description, age].filter(Boolean).join(" · ")}
      icon={windNotice?.icon ?? "air"}
      tone={windNotice?.tone ?? "water"}
      onPress={openWeather}
    />
  );
}
