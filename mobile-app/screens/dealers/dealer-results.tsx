import type { NearbyDealer } from "@leeway/contract/dealers";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GroupedList } from "@/components/common/grouped-list";
import { DealerRow } from "@/components/dealers/dealer-row";
import { RADIUS, SPACE } from "@/design-system";
import { t } from "@/i18n";
import { NearbyDealerMap } from "@/screens/dealers/dealer-map";
import type { Origin } from "@/screens/location/use-origin";

interface DealerResultsProps {
  origin: Origin;
  dealers: readonly NearbyDealer[];
  preferredId: string | undefined;
  /** Shown above the list. */
  notice?: ReactElement;
}

/** The map stays outside the list, so that panning it does not scroll. */
export function DealerResults({ origin, dealers, preferredId, notice }: DealerResultsProps): ReactElement {
  const navigation = useNavigation();
  const openDealer = ({ distanceKm, ...dealer }: NearbyDealer): void =>
    navigation.navigate("DealerDetail", { dealer, distanceKm, originName: origin.name });
  return (
    <>
      <View style={styles.map}>
        <NearbyDealerMap origin={origin} dealers={dealers} onOpen={openDealer} />
      </View>
      <View style={styles.list}>
        <GroupedList
          // A new origin starts at the top of the list.
          key={`${origin.lat},${origin.lon}`}
          header={notice}
          sections={[{ title: t("dealers.nearestFirst"), items: dealers }]}
          getKey={(dealer) => dealer.id}
          renderRow={(dealer) => (
            <DealerRow
              dealer={dealer}
              isPreferred={dealer.id === preferredId}
              onPress={() => openDealer(dealer)}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 3,
    marginHorizontal: SPACE.margin,
    marginBottom: SPACE.s,
    borderRadius: RADIUS.mainCard,
    overflow: "hidden",
  },
  list: { flex: 5 },
});
