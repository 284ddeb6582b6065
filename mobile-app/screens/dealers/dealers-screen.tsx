import { nearbyDealerSchema } from "@leeway/contract/dealers";
import { skipToken, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { StackPage } from "@/components/common/page";
import { RequestErrorNotice, RequestErrorState } from "@/components/common/request-error-state";
import { ShopIllustration } from "@/components/dealers/shop-illustration";
import { PlaceButton } from "@/components/places/place-button";
import { useStores } from "@/composition/app-context";
import { EmptyState, ListGroup, SectionLabel, Skeleton } from "@/design-system";
import { t } from "@/i18n";
import { DealerResults } from "@/screens/dealers/dealer-results";
import { PreferredDealerRow } from "@/screens/dealers/preferred-dealer-section";
import { OriginPrompt } from "@/screens/location/origin-prompt";
import { OriginSheet } from "@/screens/location/origin-sheet";
import { type Origin, useOrigin } from "@/screens/location/use-origin";

export function DealersScreen(): ReactElement {
  const { session, account } = useStores();
  const preferredDealer = useStore(account, (settings) => settings.preferredDealer);
  const [chosenOrigin, setChosenOrigin] = useState<Origin | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const originState = useOrigin(chosenOrigin);
  const { origin, positionProblem, requestPosition } = originState;
  // Three decimals are about 100 m, the precision of the distances shown.
  const path = origin && `/dealers?lat=${origin.lat.toFixed(3)}&lon=${origin.lon.toFixed(3)}`;
  const {
    data: dealers,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["dealers", path],
    queryFn: path ? () => session.api.get(path, nearbyDealerSchema.array()) : skipToken,
  });
  const hasResults = origin !== null && dealers !== undefined && dealers.length > 0;
  const openSheet = (): void => setIsSheetOpen(true);

  function renderStatus(): ReactElement {
    if (!origin && positionProblem) {
      return (
        <OriginPrompt
          problem={positionProblem}
          message={t("dealers.placePrompt")}
          onRequestPosition={requestPosition}
          onTypePlace={openSheet}
        />
      );
    }
    if (!origin || isFetching)
      return <Skeleton label={t(origin ? "common.loading" : "places.locating")} cardHeight={240} />;
    if (error) return <RequestErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        illustration={<ShopIllustration />}
        title={t("dealers.empty.title")}
        message={t("dealers.empty.message")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: refetch }}
      />
    );
  }

  return (
    <>
      <StackPage
        title={t("dealers.title")}
        actions={<PlaceButton name={origin?.name} onPress={openSheet} />}
        isScrollable={!hasResults}
      >
        {hasResults ? (
          <DealerResults
            origin={origin}
            dealers={dealers}
            preferredId={preferredDealer?.id}
            notice={
              error ? (
                <RequestErrorNotice error={error} onRetry={refetch} detail={t("dealers.earlierResults")} />
              ) : undefined
            }
          />
        ) : (
          <>
            {renderStatus()}
            {preferredDealer && (
              <>
                <SectionLabel>{t("dealers.preferredDealer")}</SectionLabel>
                <ListGroup>
                  <PreferredDealerRow dealer={preferredDealer} />
                </ListGroup>
              </>
            )}
          </>
        )}
      </StackPage>
      {/* Outside the page, whose children mount again when `isScrollable` changes. */}
      {isSheetOpen && (
        <OriginSheet state={originState} onChoose={setChosenOrigin} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
