import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import {
  AppText,
  RADIUS,
  RoundButton,
  SPACE,
  type ThemeColors,
  Touchable,
  useThemedStyles,
} from "@/design-system";
import type { Leg } from "@/domain/trips/legs";
import { t } from "@/i18n";

const NUDGES = [
  { name: "north", bearingDeg: 0 },
  { name: "east", bearingDeg: 90 },
  { name: "south", bearingDeg: 180 },
  { name: "west", bearingDeg: 270 },
] as const;

interface WaypointRowProps {
  index: number;
  /** The leg that leads here. The start has none. */
  leg: Leg | undefined;
  isLast: boolean;
  onPress(): void;
  onReorder(toIndex: number): void;
  /** What a screen-reader user does in place of dragging the marker. */
  onNudge(bearingDeg: number): void;
  /** What a screen-reader user does in place of tapping the marker. */
  onReturn(): void;
  onDelete(): void;
}

export function WaypointRow({
  index,
  leg,
  isLast,
  onPress,
  onReorder,
  onNudge,
  onReturn,
  onDelete,
}: WaypointRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const formatter = useFormatter();
  const number = index + 1;
  const title = leg ? formatter.formatDistance(leg.distanceKm).text : t("trips.waypoint.start");
  const bearing =
    leg &&
    t("trips.waypoint.bearing", { degrees: String(Math.round(leg.bearingDeg) % 360).padStart(3, "0") });

  const moveUp = { label: t("trips.waypoint.moveUp", { number }), onPress: () => onReorder(index - 1) };
  const moveDown = { label: t("trips.waypoint.moveDown", { number }), onPress: () => onReorder(index + 1) };
  const actions = [
    ...(index > 0 ? [{ name: "moveUp", ...moveUp }] : []),
    ...(isLast ? [] : [{ name: "moveDown", ...moveDown }]),
    ...(isLast ? [] : [{ name: "return", label: t("trips.waypoint.returnHere"), onPress: onReturn }]),
    ...NUDGES.map(({ name, bearingDeg }) => ({
      name,
      label: t(`trips.waypoint.nudge.${name}`),
      onPress: () => onNudge(bearingDeg),
    })),
  ];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[t("trips.waypoint.name", { number }), title, bearing].filter(Boolean).join(", ")}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.disc}>
          <AppText variant="tag" maxFontSizeMultiplier={1.2} style={styles.number}>
            {number}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          {bearing && <AppText variant="secondary">{bearing}</AppText>}
        </View>
      </Touchable>
      <RoundButton icon="arrow-upward" variant="plain" isDisabled={index === 0} {...moveUp} />
      <RoundButton icon="arrow-downward" variant="plain" isDisabled={isLast} {...moveDown} />
      <RoundButton
        icon="delete-outline"
        variant="plain"
        label={t("trips.waypoint.delete", { number })}
        onPress={onDelete}
      />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", borderTopWidth: 1, borderColor: colors.divider },
    content: { flex: 1, minHeight: 58, flexDirection: "row", alignItems: "center", gap: SPACE.m },
    disc: {
      width: 32,
      height: 32,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.round,
      backgroundColor: colors.primary,
    },
    number: { color: colors.primaryForeground },
    texts: { flex: 1 },
  });
