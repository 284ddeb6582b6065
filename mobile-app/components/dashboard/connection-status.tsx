import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Pill, SPACE, useColors } from "@/design-system";
import { t } from "@/i18n";

const APPEARANCES = {
  connected: { icon: "bluetooth-connected", tone: "energy" },
  connecting: { icon: "bluetooth-searching", tone: "water" },
  disconnected: { icon: "bluetooth-disabled", tone: "danger" },
} as const;

interface ConnectionStatusProps {
  status: keyof typeof APPEARANCES;
}

export function ConnectionPill({ status }: ConnectionStatusProps): ReactElement {
  return <Pill isRaised {...APPEARANCES[status]} label={t(`dashboard.status.${status}`)} />;
}

export function ConnectionSubtitle({ status }: ConnectionStatusProps): ReactElement {
  const colors = useColors();
  const { icon, tone } = APPEARANCES[status];
  return (
    <View style={styles.subtitle}>
      <Icon name={icon} size={16} color={colors[tone].accent} />
      <AppText variant="tag" color={colors[tone].accent} maxFontSizeMultiplier={1.4}>
        {t(`dashboard.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ subtitle: { flexDirection: "row", alignItems: "center", gap: SPACE.xs } });
