import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemedStyles } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { MIN_TOUCH_SIZE, SPACE } from "@/design-system/tokens";

export interface ScreenLayoutProps {
  /** The items of the header row. */
  header?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself; it then fills the screen without margins. */
  isScrollable?: boolean;
  /** False above the tab bar, which has the inset. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  hasBottomInset = true,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACE.xs, paddingBottom: bottomInset }]}>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Leaves room for the footer and for the message under the focused field.
          bottomOffset={(footer ? footerHeight : 0) + MIN_TOUCH_SIZE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.gap,
      marginHorizontal: SPACE.margin,
      marginBottom: SPACE.gap,
    },
    content: { flexGrow: 1, gap: SPACE.gap, paddingHorizontal: SPACE.margin, paddingBottom: SPACE.margin },
    list: { flex: 1 },
    footer: {
      gap: SPACE.gap,
      paddingHorizontal: SPACE.margin,
      paddingVertical: SPACE.gap,
      backgroundColor: colors.background,
    },
  });
