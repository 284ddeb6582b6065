import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { TableColumn } from "@/components/learn/markdown/table-columns";
import { RADIUS, SPACE, useColors } from "@/design-system";

const COLUMN_GAP = SPACE.gap;
const TABLE_PADDING = SPACE.m;

/** With large text, the table grows and scrolls sideways rather than breaking words. */
export function Table({
  columns,
  children,
}: {
  columns: readonly TableColumn[];
  children: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const textWidth = columns.reduce((sum, column) => sum + column.minWidth * fontScale, 0);
  const minWidth = textWidth + COLUMN_GAP * (columns.length - 1) + 2 * TABLE_PADDING;
  return (
    <ScrollView
      horizontal
      bounces={false}
      style={[styles.table, { backgroundColor: useColors().card }]}
      contentContainerStyle={[styles.rows, { minWidth }]}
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

export function TableCell({ column, children }: { column: TableColumn; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <View style={{ flexBasis: column.minWidth * fontScale, flexGrow: column.weight }}>{children}</View>;
}

const styles = StyleSheet.create({
  table: { borderRadius: RADIUS.card },
  rows: {
    width: "100%",
    flexDirection: "column",
    paddingHorizontal: TABLE_PADDING,
    paddingVertical: SPACE.xs,
  },
  row: { flexDirection: "row", gap: COLUMN_GAP, paddingVertical: SPACE.gap },
  bodyRow: { borderTopWidth: 1 },
});
