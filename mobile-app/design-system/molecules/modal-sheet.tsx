import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/design-system/atoms/app-text";
import { RoundButton } from "@/design-system/atoms/round-button";
import { useThemedStyles } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { RADIUS, SPACE } from "@/design-system/tokens";

export interface ModalSheetProps {
  title: string;
  closeLabel: string;
  /** Also called for a tap outside the sheet and for Android's back button. */
  onClose(): void;
  /** A button that stays in view below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function ModalSheet({ title, closeLabel, onClose, footer, children }: ModalSheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomStyle = { paddingBottom: insets.bottom + SPACE.margin };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={styles.outside}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            <RoundButton icon="close" label={closeLabel} onPress={onClose} />
          </View>
          <ScrollView
            // A sheet that switches its content starts at the top again.
            key={title}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomStyle]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer, bottomStyle]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    outside: { flexGrow: 1, minHeight: SPACE.margin },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.mainCard,
      borderTopRightRadius: RADIUS.mainCard,
      backgroundColor: colors.background,
      boxShadow: `0 -1px 0 ${colors.divider}`,
    },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.gap,
      padding: SPACE.margin,
      paddingBottom: SPACE.s,
    },
    title: { flex: 1, marginLeft: SPACE.xs },
    footer: { paddingTop: SPACE.gap },
    content: { gap: SPACE.gap, paddingHorizontal: SPACE.margin },
  });
