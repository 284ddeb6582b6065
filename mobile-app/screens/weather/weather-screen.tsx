import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { StackPage } from "@/components/common/page";
import { formatCoordinate } from "@/components/location/format-coordinate";
import { PlaceButton } from "@/components/places/place-button";
import { useStores } from "@/composition/app-context";
import { Skeleton } from "@/design-system";
import { sortNewestFirst } from "@/domain/weather/forecast";
import { t } from "@/i18n";
import { OriginPrompt } from "@/screens/location/origin-prompt";
import { OriginSheet } from "@/screens/location/origin-sheet";
import { type Origin, useOrigin } from "@/screens/location/use-origin";
import { ForecastContent, getMissingForecastReason } from "@/screens/weather/forecast-content";
import { getTripStart, TripStartChoices } from "@/screens/weather/trip-start-choices";
import { useForecast } from "@/screens/weather/use-forecast";

export function WeatherScreen({ route }: StaticScreenProps<{ tripId?: string } | undefined>): ReactElement {
  const { trips, forecasts } = useStores();
  const [chosenOrigin, setChosenOrigin] = useState(() =>
    getTripStart(trips.getState().get(route.params?.tripId ?? "")),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const originState = useOrigin(chosenOrigin);
  const { origin, positionProblem, requestPosition } = originState;
  const state = useForecast(origin);
  const lastForecast = useStore(forecasts, (cache) => sortNewestFirst(cache.values())[0]);

  // When the request fails and the user chose no place, the last forecast is shown under its own name.
  const hasFailed = state.error !== null && !getMissingForecastReason(state.error);
  const fallback = hasFailed && !state.forecast && !chosenOrigin ? lastForecast : undefined;
  const placeName = fallback ? (fallback.name ?? formatCoordinate(fallback)) : origin?.name;

  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  function chooseTripStart(start: Origin | null): void {
    setChosenOrigin(start);
    closeSheet();
  }

  function renderContent(): ReactElement {
    if (origin || fallback) {
      return (
        <ForecastContent
          {...state}
          forecast={fallback ?? state.forecast}
          placeName={placeName ?? t("weather.yourPosition")}
          onChangePlace={openSheet}
        />
      );
    }
    if (!positionProblem) return <Skeleton label={t("places.locating")} cardHeight={170} />;
    return (
      <OriginPrompt
        problem={positionProblem}
        message={t("weather.placePrompt")}
        onRequestPosition={requestPosition}
        onTypePlace={openSheet}
      />
    );
  }

  return (
    <StackPage title={t("weather.title")} actions={<PlaceButton name={placeName} onPress={openSheet} />}>
      {renderContent()}
      {isSheetOpen && (
        <OriginSheet state={originState} onChoose={setChosenOrigin} onClose={closeSheet}>
          <TripStartChoices onChoose={chooseTripStart} />
        </OriginSheet>
      )}
    </StackPage>
  );
}
