import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACE, useColors } from "@/design-system";

/** The width of a table on the smallest screen, at the default text size. */
const MIN_TABLE_WIDTH = 288;

/** Longer text wraps, so that one long cell does not squeeze the other columns. */
const MAX_COLUMN_CHARACTER_COUNT = 22;

/** Allows for a cell's padding, and for short text having wider characters on average. */
const PADDING_CHARACTER_COUNT = 3;

/** A column's share of the table's width. */
export function getColumnWeight(cellTexts: readonly string[]): number {
  const characterCount = Math.max(...cellTexts.map((text) => text.length));
  return Math.min(characterCount, MAX_COLUMN_CHARACTER_COUNT) + PADDING_CHARACTER_COUNT;
}

/** With large text, the table grows and scrolls sideways rather than breaking words. */
export function Table({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      bounces={false}
      style={[styles.table, { backgroundColor: useColors().card }]}
      contentContainerStyle={[styles.rows, { minWidth: MIN_TABLE_WIDTH * fontScale }]}
    >
      {children}
    </ScrollView>
  );
}

export function TableRow({ isHeader, children }: { isHeader: boolean; children: ReactNode }): ReactElement {
  const borderColor = useColors().divider;
  return (
    <View accessible style={[styles.row, !isHeader && styles.bodyRow, { borderColor }]}>
      {children}
    </View>
  );
}

export function TableCell({ weight, children }: { weight: number; children: ReactNode }): ReactElement {
  return <View style={{ flex: weight }}>{children}</View>;
}

const styles = StyleSheet.create({
  table: { borderRadius: RADIUS.card },
  rows: { width: "100%", flexDirection: "column", paddingHorizontal: SPACE.card, paddingVertical: SPACE.xs },
  row: { flexDirection: "row", gap: SPACE.s, paddingVertical: SPACE.gap },
  bodyRow: { borderTopWidth: 1 },
});
