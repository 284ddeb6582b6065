import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BoatIllustration } from "@/components/illustrations/boat-illustration";
import { AppText, RADIUS, SPACE } from "@/design-system";
import { t } from "@/i18n";

/** In points. In a shorter window the picture would push "Continue as guest" out of view. */
const MIN_HEIGHT_WITH_PICTURE = 700;

export function WelcomeHeader({ children }: { children: ReactNode }): ReactElement {
  const hasPicture = useWindowDimensions().height >= MIN_HEIGHT_WITH_PICTURE;
  return (
    <View style={[styles.header, !hasPicture && styles.withoutPicture]}>
      {hasPicture && (
        <View style={styles.picture}>
          <BoatIllustration />
        </View>
      )}
      <AppText variant="label">{t("signIn.brand")}</AppText>
      <AppText variant="headline">{t("signIn.headline")}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.s },
  withoutPicture: { marginTop: SPACE.xl },
  picture: { marginBottom: SPACE.margin, borderRadius: RADIUS.mainCard, overflow: "hidden" },
});
