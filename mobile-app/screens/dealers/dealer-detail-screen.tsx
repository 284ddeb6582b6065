import type { Dealer } from "@leeway/contract/dealers";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { StackPage } from "@/components/common/page";
import { useStores } from "@/composition/app-context";
import {
  ActionButton,
  AppText,
  FieldMessage,
  Pill,
  playLightHaptic,
  RADIUS,
  SPACE,
  useColors,
  useWindowSizeClass,
} from "@/design-system";
import { t } from "@/i18n";
import { DealerContactList } from "@/screens/dealers/dealer-contact-list";
import { SingleDealerMap } from "@/screens/dealers/dealer-map";

interface DistancePillProps {
  distanceKm: number;
  originName?: string | null;
}

function DistancePill({ distanceKm, originName }: DistancePillProps): ReactElement {
  const distance = useFormatter().formatDistance(distanceKm).text;
  if (!originName) return <Pill icon="near-me" label={t("dealers.distance", { distance })} />;
  return <Pill icon="place" label={t("dealers.distanceFrom", { distance, name: originName })} />;
}

type DealerDetailScreenProps = StaticScreenProps<{
  dealer: Dealer;
  distanceKm?: number;
  /** The place that `distanceKm` is measured from, unless that is the phone's position. */
  originName?: string | null;
}>;

export function DealerDetailScreen({ route }: DealerDetailScreenProps): ReactElement {
  const { dealer, distanceKm, originName } = route.params;
  const colors = useColors();
  const { isShort } = useWindowSizeClass();
  const { account } = useStores();
  const preferredDealer = useStore(account, (settings) => settings.preferredDealer);
  const isPreferred = preferredDealer?.id === dealer.id;

  function togglePreferred(): void {
    playLightHaptic();
    account.update({ preferredDealer: isPreferred ? null : dealer });
  }

  const footer = (
    <ActionButton
      label={t(isPreferred ? "dealers.removePreferred" : "dealers.setPreferred")}
      icon={isPreferred ? "star-outline" : "star"}
      variant={isPreferred ? "secondary" : "primary"}
      onPress={togglePreferred}
    />
  );
  return (
    <StackPage title={t("dealers.detailTitle")} footer={footer}>
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <View style={isShort ? styles.shortMap : styles.map}>
          <SingleDealerMap dealer={dealer} />
        </View>
        <View style={styles.summary}>
          <AppText variant={isShort ? "subheading" : "heading"}>{dealer.name}</AppText>
          {dealer.address !== "" && (
            <AppText selectable variant={isShort ? "secondary" : "body"} color={colors.foregroundSecondary}>
              {dealer.address}
            </AppText>
          )}
          <View style={styles.pills}>
            {isPreferred ? (
              <Pill tone="energy" icon="star" label={t("dealers.preferred")} />
            ) : (
              <Pill icon="verified" label={t("dealers.authorised")} />
            )}
            {distanceKm !== undefined && <DistancePill distanceKm={distanceKm} originName={originName} />}
          </View>
        </View>
      </View>
      <DealerContactList dealer={dealer} />
      {preferredDealer && !isPreferred && (
        <FieldMessage hint={t("dealers.replaces", { name: preferredDealer.name })} />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.mainCard, overflow: "hidden" },
  map: { aspectRatio: 1.7 },
  shortMap: { height: 96 },
  summary: { gap: SPACE.xs, padding: SPACE.margin },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s, marginTop: SPACE.s },
});
