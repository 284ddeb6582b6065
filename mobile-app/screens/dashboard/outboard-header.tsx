import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Sheet } from "@/components/common/sheet";
import { OutboardChoice } from "@/components/products/outboard-choice";
import { useStores } from "@/composition/app-context";
import { AppText, Icon, ListRow, Pill, SPACE, Touchable } from "@/design-system";
import { t } from "@/i18n";
import { NightButton } from "@/screens/dashboard/night-button";

function ConnectionPill(): ReactElement {
  const status = useStore(useStores().connection, (state) => state.status);
  if (status === "connected")
    return <Pill isRaised icon="bluetooth-connected" tone="energy" label={t("dashboard.status.connected")} />;
  if (status === "connecting")
    return <Pill isRaised icon="bluetooth-searching" tone="water" label={t("dashboard.status.connecting")} />;
  return <Pill isRaised icon="bluetooth-disabled" tone="danger" label={t("dashboard.status.disconnected")} />;
}

function OutboardSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const { pairings } = useStores();
  const { pairedOutboards, activeOutboard } = useStore(pairings);

  function selectOutboard(productId: string): void {
    onClose();
    pairings.select(productId);
  }

  function openPairing(): void {
    onClose();
    navigation.navigate("PairModule");
  }

  return (
    <Sheet title={t("dashboard.switchOutboard")} onClose={onClose}>
      <OutboardChoice outboards={pairedOutboards} selectedId={activeOutboard?.id} onSelect={selectOutboard}>
        <ListRow icon="add" title={t("dashboard.pairAnother")} onPress={openPairing} />
      </OutboardChoice>
    </Sheet>
  );
}

export function OutboardHeader({ outboard }: { outboard: Product }): ReactElement {
  const hasSeveral = useStore(useStores().pairings, ({ pairedOutboards }) => pairedOutboards.length > 1);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <View style={styles.identity}>
        <Touchable
          aria-label={`${outboard.model}, ${t("dashboard.switchOutboard")}`}
          onPress={() => setIsChoosing(true)}
          style={styles.title}
        >
          <AppText variant="title">{outboard.model}</AppText>
          {hasSeveral && <Icon name="expand-more" />}
        </Touchable>
        <ConnectionPill />
      </View>
      <NightButton />
      {isChoosing && <OutboardSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.xs,
  },
  title: { flexDirection: "row", alignItems: "center" },
});
