import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/design-system/tokens";

/** Two buttons side by side, or one above the other when their labels need the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.gap },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: "47%" },
});
