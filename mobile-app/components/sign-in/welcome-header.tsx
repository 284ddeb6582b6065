import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BoatIllustration } from "@/components/illustrations/boat-illustration";
import { AppText, RADIUS, SPACE } from "@/design-system";
import { t } from "@/i18n";

/** In points: the height that the text and the form need, down to "Continue as guest". */
const CONTENT_HEIGHT = 530;

/** In points. The picture is cropped to the height that is left, and a lower one would cut the boat. */
const MIN_PICTURE_HEIGHT = 130;

export function WelcomeHeader({ children }: { children: ReactNode }): ReactElement {
  const maxHeight = useWindowDimensions().height - CONTENT_HEIGHT;
  const hasPicture = maxHeight >= MIN_PICTURE_HEIGHT;
  return (
    <View style={[styles.header, !hasPicture && styles.withoutPicture]}>
      {hasPicture && (
        <View style={[styles.picture, { maxHeight }]}>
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
  picture: {
    justifyContent: "center",
    marginBottom: SPACE.margin,
    borderRadius: RADIUS.mainCard,
    overflow: "hidden",
  },
});
