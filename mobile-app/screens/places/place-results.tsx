import { type Place, placeSchema } from "@leeway/contract/places";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RequestErrorNotice } from "@/components/common/request-error-state";
import { useDebouncedValue } from "@/components/common/use-debounced-value";
import { PlaceRow } from "@/components/places/place-row";
import { useStores } from "@/composition/app-context";
import { ListGroup, Notice, Skeleton } from "@/design-system";
import { t } from "@/i18n";

const DEBOUNCE_MS = 300;

interface PlaceResultsProps {
  query: string;
  onSelect(place: Place): void;
}

export function PlaceResults({ query, onSelect }: PlaceResultsProps): ReactElement {
  const { session } = useStores();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS, "");
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["places", debouncedQuery],
    queryFn: () =>
      session.api.get(`/places?${new URLSearchParams({ query: debouncedQuery })}`, placeSchema.array()),
    enabled: debouncedQuery !== "",
    placeholderData: keepPreviousData,
  });

  if (data && data.length > 0) {
    return (
      <ListGroup>
        {data.map((place) => (
          <PlaceRow key={place.id} place={place} onPress={() => onSelect(place)} />
        ))}
      </ListGroup>
    );
  }
  if (isFetching || debouncedQuery === "") return <Skeleton label={t("common.loading")} rowCount={3} />;
  if (error) return <RequestErrorNotice error={error} onRetry={refetch} />;
  return (
    <Notice
      tone="neutral"
      icon="search-off"
      title={t("places.noMatch", { query: debouncedQuery })}
      detail={t("places.noMatchHint")}
    />
  );
}
