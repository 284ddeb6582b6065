import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { ReaderContext } from "@/components/learn/markdown/reader-context";
import { AppText, RADIUS, SPACE, useColors } from "@/design-system";

export function BlockStack({
  isTight = false,
  children,
}: {
  isTight?: boolean;
  children: ReactNode;
}): ReactElement {
  return <View style={isTight ? styles.tightStack : styles.stack}>{children}</View>;
}

export function Figure({
  imageName,
  description,
}: {
  imageName: string;
  description?: string;
}): ReactElement {
  return <View style={styles.figure}>{use(ReaderContext).renderImage(imageName, description)}</View>;
}

/** A step of a procedure, or a bullet point when `number` is null. */
export function ListItem({ number, children }: { number: number | null; children: ReactNode }): ReactElement {
  const { water } = useColors();
  return (
    <View style={styles.item}>
      <View style={[styles.marker, number !== null && { backgroundColor: water.fill }]}>
        {number === null ? (
          <View style={[styles.bullet, { backgroundColor: water.accent }]} />
        ) : (
          <AppText variant="tag">{number}</AppText>
        )}
      </View>
      <View style={styles.itemContent}>{children}</View>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.margin },
  tightStack: { gap: SPACE.gap },
  figure: { borderRadius: RADIUS.card, overflow: "hidden" },
  item: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.gap },
  marker: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  bullet: { width: 7, height: 7, borderRadius: RADIUS.round },
  itemContent: { flex: 1, gap: SPACE.gap },
  divider: { height: 1 },
});
