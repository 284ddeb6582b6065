import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, RADIUS } from "@/design-system";

export function LegendItem({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
});
