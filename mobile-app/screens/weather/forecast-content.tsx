import { FORECAST_EXPIRED_CODE, NO_FORECAST_NEARBY_CODE } from "@leeway/contract/weather";
import type { ReactElement } from "react";
import { RequestErrorNotice, RequestErrorState } from "@/components/common/request-error-state";
import { useNow } from "@/components/common/use-now";
import { ForecastReport } from "@/components/weather/forecast-report";
import { WindsockIllustration } from "@/components/weather/windsock-illustration";
import { EmptyState, Skeleton } from "@/design-system";
import { getRequestFailure } from "@/domain/api/request-error";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { listRemainingSteps } from "@/domain/weather/forecast";
import { t } from "@/i18n";
import type { ForecastState } from "@/screens/weather/use-forecast";

interface ForecastContentProps extends ForecastState {
  placeName: string;
  onChangePlace(): void;
}

/** Null unless the server answered that it has no forecast. */
export function getMissingForecastReason(error: Error | null): "noneNearby" | "expired" | null {
  const failure = getRequestFailure(error);
  if (failure.kind !== "refused") return null;
  if (failure.code === NO_FORECAST_NEARBY_CODE) return "noneNearby";
  return failure.code === FORECAST_EXPIRED_CODE ? "expired" : null;
}

export function ForecastContent({
  forecast,
  error,
  isFetching,
  refresh,
  placeName,
  onChangePlace,
}: ForecastContentProps): ReactElement {
  const nowMs = useNow(MS_PER_MINUTE);

  if (forecast && listRemainingSteps(forecast.steps, nowMs).length > 0) {
    return (
      <>
        {error && (
          <RequestErrorNotice
            error={error}
            onRetry={refresh}
            detail={t("weather.savedFor", { name: placeName })}
          />
        )}
        <ForecastReport forecast={forecast} nowMs={nowMs} />
      </>
    );
  }
  if (isFetching) return <Skeleton label={t("common.loading")} cardHeight={170} />;

  const serverReason = getMissingForecastReason(error);
  if (!forecast && !serverReason) return <RequestErrorState error={error} onRetry={refresh} />;
  const reason = serverReason ?? "expired";
  return (
    <>
      {error && !serverReason && <RequestErrorNotice error={error} onRetry={refresh} />}
      <EmptyState
        illustration={<WindsockIllustration />}
        title={t(`weather.missing.${reason}.title`)}
        message={t(`weather.missing.${reason}.message`)}
        action={{ label: t("weather.otherPlace"), icon: "search", onPress: onChangePlace }}
      />
    </>
  );
}
