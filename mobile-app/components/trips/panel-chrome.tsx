import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOutlineColor } from "@/components/map/use-outline-color";
import { RADIUS, useColors } from "@/design-system";

// The library's own background and handle are screen-reader sliders that cannot be adjusted.

export const PANEL_HANDLE_HEIGHT = 14;

export function PanelBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { card } = useColors();
  const borderColor = useOutlineColor();
  return <View style={[style, styles.background, { backgroundColor: card, borderColor }]} />;
}

export function PanelHandle(): ReactElement {
  const backgroundColor = useOutlineColor();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.mainCard,
    borderTopRightRadius: RADIUS.mainCard,
    borderTopWidth: 2,
    boxShadow: "0 -6px 20px #0000001F",
    pointerEvents: "none",
  },
  handle: { height: PANEL_HANDLE_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  indicator: { width: 40, height: 5, borderRadius: RADIUS.round },
});
