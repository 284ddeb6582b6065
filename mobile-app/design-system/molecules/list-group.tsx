import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { RADIUS, SPACE } from "@/design-system/tokens";

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a group's card. Virtualised lists use it directly. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    item: { backgroundColor: colors.card },
    first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    divider: { height: 1, marginHorizontal: SPACE.card, backgroundColor: colors.divider },
  });
