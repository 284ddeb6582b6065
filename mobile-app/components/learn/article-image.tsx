import { CONTENT_IMAGE_SIZE } from "@leeway/contract/content";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { recolorSvg } from "@/components/learn/recolor-svg";
import { AppText, Icon, SPACE, useColors, useColorThemeName, useIllustrationOpacity } from "@/design-system";
import { t } from "@/i18n";

interface ArticleImageProps {
  /** Undefined while the image loads, and after a failure. */
  svg: string | undefined;
  hasFailed: boolean;
  /** Omitted for a decorative image. */
  description?: string;
}

/** Has its final size from the start, so that loading moves no text. */
export function ArticleImage({ svg, hasFailed, description }: ArticleImageProps): ReactElement {
  const colors = useColors();
  const themeName = useColorThemeName();
  const illustrationOpacity = useIllustrationOpacity();
  const opacity = svg && !description ? illustrationOpacity : 1;
  const accessibilityProps = description
    ? ({ accessible: true, role: "img", "aria-label": description } as const)
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[styles.frame, { backgroundColor: colors.divider, opacity }]}>
      {svg && <SvgXml xml={recolorSvg(svg, themeName)} width="100%" height="100%" />}
      {!svg && hasFailed && (
        <>
          <Icon name="hide-image" size={28} color={colors.foregroundTertiary} />
          <AppText variant="secondary" numberOfLines={3} style={styles.fallback}>
            {description ?? t("learn.article.imageFailed")}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: CONTENT_IMAGE_SIZE.width / CONTENT_IMAGE_SIZE.height,
    alignItems: "center",
    justifyContent: "center",
  },
  fallback: { marginTop: SPACE.xs, marginHorizontal: SPACE.l, textAlign: "center" },
});
