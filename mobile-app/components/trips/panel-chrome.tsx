import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, type ThemeColors, useThemedStyles } from "@/design-system";

// The library's own background and handle are screen-reader sliders that cannot be adjusted.

export const PANEL_HANDLE_HEIGHT = 14;

export function PanelBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

export function PanelHandle(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: RADIUS.mainCard,
      borderTopRightRadius: RADIUS.mainCard,
      backgroundColor: colors.card,
      boxShadow: `0 -1px 0 ${colors.divider}, 0 -6px 20px #0000001F`,
      pointerEvents: "none",
    },
    handle: { height: PANEL_HANDLE_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
    indicator: { width: 40, height: 5, borderRadius: RADIUS.round, backgroundColor: colors.divider },
  });
