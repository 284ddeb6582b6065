import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, AppText, Icon, SPACE, Surface, useColors } from "@/design-system";
import { t } from "@/i18n";

interface PasskeyOfferCardProps {
  isBusy: boolean;
  onAccept(): void;
  onDismiss(): void;
}

export function PasskeyOfferCard({ isBusy, onAccept, onDismiss }: PasskeyOfferCardProps): ReactElement {
  const colors = useColors();
  return (
    <Surface tone="water" style={styles.card}>
      <View style={styles.header}>
        <Icon name="vpn-key" size={26} color={colors.water.accent} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{t("account.passkeys.offer.title")}</AppText>
          <AppText variant="secondary" color={colors.foregroundSecondary}>
            {t("account.passkeys.offer.message")}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <ActionButton
          isCompact
          variant="plain"
          label={t("account.passkeys.offer.dismiss")}
          onPress={onDismiss}
        />
        <ActionButton isCompact isBusy={isBusy} label={t("account.passkeys.create")} onPress={onAccept} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  texts: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.xs },
});
