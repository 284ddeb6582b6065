import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Pill, SPACE, Touchable, useColors } from "@/design-system";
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
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t(isExpanded ? "trips.panel.collapse" : "trips.panel.expand")}
      onPress={onToggle}
      style={styles.row}
    >
      <AppText variant="subheading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.spacer}>
        {isWithinRange === undefined && (
          <Icon name={isExpanded ? "expand-more" : "expand-less"} color={colors.foregroundTertiary} />
        )}
      </View>
      {isWithinRange === true && (
        <Pill tone="energy" icon="check-circle" label={t("trips.panel.withinRange")} />
      )}
      {isWithinRange === false && <Pill tone="danger" icon="error" label={t("trips.panel.exceedsRange")} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  title: { flexShrink: 1 },
  spacer: { flexGrow: 1 },
});
