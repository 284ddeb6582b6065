import { dealerSchema } from "@leeway/contract/dealers";
import type { Poi } from "@leeway/contract/pois";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { describeError } from "@/components/common/describe-error";
import { useStores } from "@/composition/app-context";
import { ListRow } from "@/design-system";
import { t } from "@/i18n";

/** A point of interest lacks some of a dealer's fields, so the row loads the dealers at its coordinates. */
export function DealerDetailsRow({ poi, onLeave }: { poi: Poi; onLeave(): void }): ReactElement {
  const navigation = useNavigation();
  const { session } = useStores();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["poi-dealers", poi.id],
    queryFn: () => session.api.get(`/dealers?lat=${poi.lat}&lon=${poi.lon}`, dealerSchema.array()),
  });
  const dealer = data?.find(({ id }) => id === poi.dealerId);

  function openDealer(): void {
    if (!dealer) {
      void refetch();
      return;
    }
    onLeave();
    navigation.navigate("DealerDetail", { dealer });
  }

  const problem = error ? describeError(error) : t("map.poi.dealerUnlisted");
  const status = isFetching ? t("common.loading") : problem;
  return (
    <ListRow
      icon="storefront"
      tone="water"
      title={t("map.poi.dealerDetails")}
      subtitle={dealer ? undefined : status}
      onPress={openDealer}
    />
  );
}
