import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, SPACE, Surface, useColors } from "@/design-system";
import { t } from "@/i18n";

const ITEMS = [
  { name: "products", icon: "directions-boat" },
  { name: "trips", icon: "route" },
  { name: "checklists", icon: "checklist" },
  { name: "access", icon: "vpn-key" },
] as const;

export function DeletionWarning({ email }: { email: string }): ReactElement {
  const colors = useColors();
  return (
    <Surface isMain tone="danger" style={styles.card}>
      <AppText variant="heading">{t("account.deletion.warning")}</AppText>
      <AppText color={colors.foregroundSecondary}>{t("account.deletion.introduction", { email })}</AppText>
      {ITEMS.map(({ name, icon }) => (
        <View key={name} style={styles.item}>
          <Icon name={icon} color={colors.danger.accent} />
          <AppText variant="rowTitle" style={styles.itemText}>
            {t(`account.deletion.items.${name}`)}
          </AppText>
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.m, paddingVertical: SPACE.l },
  item: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  itemText: { flex: 1 },
});
