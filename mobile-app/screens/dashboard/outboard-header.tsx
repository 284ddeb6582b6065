import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Sheet } from "@/components/common/sheet";
import { ConnectionPill, ConnectionSubtitle } from "@/components/dashboard/connection-status";
import { OutboardChoice } from "@/components/products/outboard-choice";
import { useStores } from "@/composition/app-context";
import { AppText, Icon, ListRow, SPACE, Touchable } from "@/design-system";
import { t } from "@/i18n";
import { NightButton } from "@/screens/dashboard/night-button";

/** In points at the default text size. Fits the model, the longest status pill and the night button. */
const SINGLE_ROW_WIDTH = 390;
const EXPAND_ICON_SIZE = 22;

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
  const { pairings, connection } = useStores();
  const { width, fontScale } = useWindowDimensions();
  const hasSeveral = useStore(pairings, ({ pairedOutboards }) => pairedOutboards.length > 1);
  const status = useStore(connection, (state) =>
    state.status === "connected" || state.status === "connecting" ? state.status : "disconnected",
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const hasPill = width / fontScale >= SINGLE_ROW_WIDTH + (hasSeveral ? EXPAND_ICON_SIZE : 0);
  return (
    <>
      <View style={styles.identity}>
        <Touchable
          aria-label={`${outboard.model}, ${t(`dashboard.status.${status}`)}, ${t("dashboard.switchOutboard")}`}
          onPress={() => setIsChoosing(true)}
          style={styles.switcher}
        >
          <View style={styles.title}>
            <AppText variant={hasPill ? "title" : "heading"}>{outboard.model}</AppText>
            {hasSeveral && <Icon name="expand-more" size={EXPAND_ICON_SIZE} />}
          </View>
          {!hasPill && <ConnectionSubtitle status={status} />}
        </Touchable>
        {hasPill && <ConnectionPill status={status} />}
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
  switcher: { justifyContent: "center" },
  title: { flexDirection: "row", alignItems: "center" },
});
