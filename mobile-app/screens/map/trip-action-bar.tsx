import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, useColors } from "@/design-system";
import { SaveTripButton } from "@/screens/map/save-trip-button";
import { UndoButton } from "@/screens/map/undo-button";

/** Covers the bottom of the trip panel, so that it stays in view however long the panel's content is. */
export function TripActionBar({ onHeightChange }: { onHeightChange(height: number): void }): ReactElement {
  const { card } = useColors();
  return (
    <View
      style={[styles.bar, { backgroundColor: card }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <UndoButton />
      <View style={styles.save}>
        <SaveTripButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.margin,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.m,
  },
  save: { flex: 1 },
});
