import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import {
  AppText,
  MAX_HEADER_FONT_SCALE,
  RoundButton,
  ScreenLayout,
  type ScreenLayoutProps,
  useWidth,
} from "@/design-system";
import { t } from "@/i18n";

interface PageProps extends Omit<ScreenLayoutProps, "header" | "hasBottomInset"> {
  title: string;
  /** Controls at the end of the header row. */
  actions?: ReactNode;
}

/** In points: an upper estimate of the mean character width of the "heading" variant. */
const HEADING_CHARACTER_WIDTH = 15;

/** The frame of one of the five tabs. */
export function TabPage({ title, actions, ...layout }: PageProps): ReactElement {
  const header = (
    <>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </AppText>
      {actions}
    </>
  );
  return <ScreenLayout header={header} hasBottomInset={false} {...layout} />;
}

/** The frame of a screen above the tabs, with its back button. */
export function StackPage({ title, actions, ...layout }: PageProps): ReactElement {
  const navigation = useNavigation();
  const [titleWidth = Infinity, onTitleLayout] = useWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_HEADER_FONT_SCALE);
  const isLongTitle = title.length * HEADING_CHARACTER_WIDTH * fontScale > titleWidth;
  const header = (
    <>
      <RoundButton icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
      <AppText
        variant="heading"
        numberOfLines={3}
        onLayout={onTitleLayout}
        style={[styles.title, isLongTitle && styles.longTitle]}
      >
        {title}
      </AppText>
      {actions}
    </>
  );
  return <ScreenLayout header={header} {...layout} />;
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Two lines of it fit beside the buttons.
  longTitle: { fontSize: 19, lineHeight: 22 },
});
