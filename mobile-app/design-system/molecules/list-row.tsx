import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { type GlyphName, Icon } from "@/design-system/atoms/icon";
import { IconTile } from "@/design-system/atoms/icon-tile";
import { Touchable } from "@/design-system/atoms/touchable";
import { useColors } from "@/design-system/theme/theme-context";
import type { Tone } from "@/design-system/theme/themes";
import { SPACE } from "@/design-system/tokens";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It is part of the row's own target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  control?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?(): void;
}

function RowIndicator({ isSelected }: { isSelected: boolean | undefined }): ReactElement {
  const colors = useColors();
  if (isSelected) return <Icon name="check-circle" size={24} color={colors.energy.accent} />;
  const name = isSelected === false ? "radio-button-unchecked" : "chevron-right";
  return <Icon name={name} size={24} color={colors.foregroundTertiary} />;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  control,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : (
        onPress && !control && <RowIndicator isSelected={isSelected} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? "button" : "radio"}
          aria-checked={isSelected}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s, paddingHorizontal: SPACE.card },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingVertical: SPACE.gap,
  },
  texts: { flex: 1 },
  trailing: { maxWidth: "40%" },
});
