import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, type GlyphName, Icon, RADIUS, SPACE, Touchable, useColors } from "@/design-system";

/** Joins the advice and the notes below it into one card. */
export function AdvicePanel({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.panel, { backgroundColor: useColors().card }]}>{children}</View>;
}

interface AdviceNoteProps {
  icon: GlyphName;
  text: string;
  /** Makes the whole note a button. */
  action?: { label: string; onPress(): void };
}

export function AdviceNote({ icon, text, action }: AdviceNoteProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={colors.foregroundTertiary} />
      </View>
      <AppText variant="secondary" color={colors.foregroundSecondary} style={styles.text}>
        {text}
      </AppText>
    </>
  );
  if (!action) return <View style={styles.note}>{content}</View>;
  return (
    <Touchable onPress={() => action.onPress()} style={styles.note}>
      {content}
      <View style={[styles.action, { backgroundColor: colors.divider }]}>
        <AppText variant="tag" maxFontSizeMultiplier={1.4}>
          {action.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.control },
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.s,
  },
  icon: { width: 26, alignItems: "center" },
  text: { flex: 1, fontSize: 13, lineHeight: 17 },
  action: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, borderRadius: RADIUS.round },
});
