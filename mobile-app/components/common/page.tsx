import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, RoundButton, ScreenLayout, type ScreenLayoutProps } from "@/design-system";
import { t } from "@/i18n";

interface PageProps extends Omit<ScreenLayoutProps, "header" | "hasBottomInset"> {
  title: string;
  /** Controls at the end of the header row. */
  actions?: ReactNode;
}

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
  const header = (
    <>
      <RoundButton icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
      <AppText variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </>
  );
  return <ScreenLayout header={header} {...layout} />;
}

const styles = StyleSheet.create({ title: { flex: 1 } });
