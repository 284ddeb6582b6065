import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BoatIllustration } from "@/components/illustrations/boat-illustration";
import { AppText, RADIUS, SPACE, useColors } from "@/design-system";
import { t } from "@/i18n";

export function WelcomeHeader(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.header}>
      <View style={styles.picture}>
        <BoatIllustration />
      </View>
      <AppText variant="label">{t("signIn.brand")}</AppText>
      <AppText variant="headline">{t("signIn.headline")}</AppText>
      <AppText color={colors.foregroundSecondary}>{t("signIn.introduction")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.s },
  picture: { marginBottom: SPACE.margin, borderRadius: RADIUS.mainCard, overflow: "hidden" },
});
