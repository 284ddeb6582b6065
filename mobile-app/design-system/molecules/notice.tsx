import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { type GlyphName, Icon } from "@/design-system/atoms/icon";
import { getSurfaceColor } from "@/design-system/atoms/surface";
import { Touchable } from "@/design-system/atoms/touchable";
import { useColors } from "@/design-system/theme/theme-context";
import type { Tone } from "@/design-system/theme/themes";
import { FONTS, RADIUS, SPACE } from "@/design-system/tokens";

export interface NoticeProps {
  tone: Tone | "critical";
  icon: GlyphName;
  title: string;
  detail?: string;
  /** A few characters at the end of the title line, such as "+2 more". */
  badge?: string;
  /** Makes the whole notice a button. Use either this or `action`. */
  onPress?(): void;
  action?: { label: string; onPress(): void };
}

/** A banner that shows its severity as icon, words and colour together. */
export function Notice({ tone, icon, title, detail, badge, onPress, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const isCritical = tone === "critical";
  const backgroundColor = isCritical ? colors.critical : getSurfaceColor(colors, tone);
  const titleColor = isCritical ? colors.criticalForeground : colors.foreground;

  const content = (
    <>
      <Icon name={icon} size={26} color={isCritical ? titleColor : colors[tone].accent} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {badge && (
            <AppText variant="tag" color={titleColor}>
              {badge}
            </AppText>
          )}
        </View>
        {detail && (
          <AppText variant="secondary" color={isCritical ? titleColor : colors.foregroundSecondary}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[styles.notice, { backgroundColor }]}>
        {content}
        <Icon name="chevron-right" color={titleColor} />
      </Touchable>
    );
  }
  return (
    <View style={[styles.notice, styles.wrapping, { backgroundColor }]}>
      {content}
      {action && <ActionButton isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.control,
  },
  // The action moves below the text when it would leave the text less than its basis.
  wrapping: { flexWrap: "wrap", alignContent: "center", justifyContent: "flex-end" },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 125 },
  titleLine: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACE.s },
  title: { flexShrink: 1, fontFamily: FONTS.extraBold },
});
