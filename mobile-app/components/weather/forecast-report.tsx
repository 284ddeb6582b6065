import type { ForecastStep } from "@leeway/contract/weather";
import { type ReactElement, useState } from "react";
import { DataCredit } from "@/components/common/data-credit";
import { describeInstant } from "@/components/common/describe-instant";
import { useFormatter } from "@/components/common/formatter-context";
import { CurrentConditions } from "@/components/weather/current-conditions";
import { DayTabs } from "@/components/weather/day-tabs";
import { DaylightTimes } from "@/components/weather/daylight-times";
import { StepRow } from "@/components/weather/step-row";
import {
  buildDayViewModel,
  buildStepViewModel,
  buildWindNotice,
  type StepViewModel,
} from "@/components/weather/weather-view-model";
import { ListGroup, Notice, SectionLabel } from "@/design-system";
import { type Forecast, findCurrentStep } from "@/domain/weather/forecast";
import { getDaylight, groupStepsByDay } from "@/domain/weather/forecast-days";
import { t } from "@/i18n";

export function ForecastReport({ forecast, nowMs }: { forecast: Forecast; nowMs: number }): ReactElement {
  const formatter = useFormatter();
  const [selectedStartMs, setSelectedStartMs] = useState<number | null>(null);
  const days = groupStepsByDay(forecast.steps, nowMs);
  const day = days.find(({ startMs }) => startMs === selectedStartMs) ?? days[0];
  const currentStep = findCurrentStep(forecast.steps, nowMs);
  const windNotice = buildWindNotice(forecast.steps, formatter, nowMs);
  const describeStep = (step: ForecastStep): StepViewModel =>
    buildStepViewModel(step, forecast, formatter, nowMs);

  return (
    <>
      <CurrentConditions
        step={currentStep && describeStep(currentStep)}
        lastUpdatedText={t("weather.lastUpdated", {
          time: describeInstant(formatter, forecast.fetchedAtMs, nowMs),
        })}
      />
      {windNotice && <Notice {...windNotice} />}
      {day && (
        <>
          <DayTabs
            days={days.map((entry) => buildDayViewModel(entry, formatter, nowMs))}
            selectedStartMs={day.startMs}
            onSelect={setSelectedStartMs}
          />
          <DaylightTimes daylight={getDaylight(forecast, day.startMs)} />
          <SectionLabel>{t("weather.columns", { unit: formatter.speedUnit })}</SectionLabel>
          <ListGroup>
            {day.steps.map((step) => (
              <StepRow key={step.ts} step={describeStep(step)} />
            ))}
          </ListGroup>
        </>
      )}
      <DataCredit text={t("weather.credit")} />
    </>
  );
}
