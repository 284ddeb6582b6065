import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ActionButton, type ActionButtonProps } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { type GlyphName, Icon } from "@/design-system/atoms/icon";
import { getSurfaceColor } from "@/design-system/atoms/surface";
import { Touchable } from "@/design-system/atoms/touchable";
import { useColors } from "@/design-system/theme/theme-context";
import type { Tone } from "@/design-system/theme/themes";
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/design-system/tokens";
import { useWindowSizeClass } from "@/design-system/use-window-size-class";

export interface NoticeProps {
  tone: Tone | "critical";
  icon: GlyphName;
  title: string;
  detail?: string;
  /** A few characters at the end of the title line, such as "+2 more". */
  badge?: string;
  /** Makes the whole notice a button. Use either this or `action`. */
  onPress?(): void;
  action?: Pick<ActionButtonProps, "label" | "onPress" | "variant">;
  /** Trims the padding where height is scarce. */
  isCompact?: boolean;
}

const ICON_SIZE = 26;

/** Approximate mean character widths, in points. */
const TITLE_CHARACTER_WIDTH = 8.5;
const DETAIL_CHARACTER_WIDTH = 7;

/** The width that holds `title` on one line and `detail` on two. */
function estimateTextWidth(title: string, detail = ""): number {
  return Math.max(title.length * TITLE_CHARACTER_WIDTH, (detail.length * DETAIL_CHARACTER_WIDTH) / 2);
}

/** A banner that shows its severity as icon, words and colour together. */
export function Notice({
  tone,
  icon,
  title,
  detail,
  badge,
  onPress,
  action,
  isCompact = false,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { hasLargeText } = useWindowSizeClass();
  const isCritical = tone === "critical";
  const backgroundColor = isCritical ? colors.critical : getSurfaceColor(colors, tone);
  const titleColor = isCritical ? colors.criticalForeground : colors.foreground;
  const noticeStyle = [styles.notice, isCompact && styles.compact, { backgroundColor }];

  const content = (
    <>
      <Icon name={icon} size={ICON_SIZE} color={isCritical ? titleColor : colors[tone].accent} />
      <View style={styles.texts}>
        <View style={!hasLargeText && styles.titleLine}>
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
      <Touchable onPress={() => onPress()} style={noticeStyle}>
        {content}
        <Icon name="chevron-right" color={titleColor} />
      </Touchable>
    );
  }
  if (!action) return <View style={noticeStyle}>{content}</View>;

  const flexBasis = ICON_SIZE + SPACE.m + fontScale * estimateTextWidth(title, detail);
  return (
    <View style={[noticeStyle, styles.wrapping]}>
      <View style={[styles.message, { flexBasis }]}>{content}</View>
      <View style={styles.action}>
        <ActionButton isCompact {...action} />
      </View>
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
  compact: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.xs },
  // The action moves to a line of its own when it would leave the message less than its basis.
  wrapping: { flexWrap: "wrap", rowGap: SPACE.gap },
  // On a shared line the message takes the free space; alone, the action fills its line.
  message: { flexGrow: 1_000, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACE.m },
  action: { flexGrow: 1 },
  texts: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACE.s },
  title: { flexShrink: 1, fontFamily: FONTS.extraBold },
});
