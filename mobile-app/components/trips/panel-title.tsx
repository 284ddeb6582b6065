import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText, Icon, Pill, SPACE, Touchable, useColors, useWindowSizeClass } from "@/design-system";
import { t } from "@/i18n";

export interface PanelToggle {
  isExpanded: boolean;
  onToggle(): void;
}

interface PanelTitleProps extends PanelToggle {
  title: string;
  /** Absent while the trip has no leg. */
  isWithinRange?: boolean;
}

/** Also opens and closes the panel, for those who cannot drag it. */
export function PanelTitle({ title, isWithinRange, isExpanded, onToggle }: PanelTitleProps): ReactElement {
  const colors = useColors();
  const { isNarrow } = useWindowSizeClass();
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t(isExpanded ? "trips.panel.collapse" : "trips.panel.expand")}
      onPress={onToggle}
      style={styles.row}
    >
      <AppText variant="subheading" numberOfLines={2} style={[styles.title, isNarrow && styles.narrowTitle]}>
        {title}
      </AppText>
      {isWithinRange === undefined && (
        <Icon name={isExpanded ? "expand-more" : "expand-less"} color={colors.foregroundTertiary} />
      )}
      {isWithinRange === true && (
        <Pill tone="energy" icon="check-circle" label={t("trips.panel.withinRange")} />
      )}
      {isWithinRange === false && <Pill tone="danger" icon="error" label={t("trips.panel.exceedsRange")} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, paddingTop: SPACE.xs },
  title: { flex: 1 },
  // Lets "500 waypoints" share a line with the verdict.
  narrowTitle: { fontSize: 18, lineHeight: 22 },
});
