import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Icon } from "@/design-system/atoms/icon";
import { useColors } from "@/design-system/theme/theme-context";
import { FONTS, SPACE } from "@/design-system/tokens";
import { useAnnouncement } from "@/design-system/use-announcement";

export interface FieldMessageProps {
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

export function FieldMessage({ hint, error }: FieldMessageProps): ReactElement | null {
  const { accent } = useColors().danger;
  const iconSize = 18 * Math.min(useWindowDimensions().fontScale, 2);
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <View style={styles.message}>
      {error ? <Icon name="error" size={iconSize} color={accent} /> : null}
      <AppText
        variant="secondary"
        color={error ? accent : undefined}
        style={[styles.text, error ? styles.error : null]}
      >
        {error || hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: "row", gap: 6, marginHorizontal: SPACE.xs },
  text: { flex: 1 },
  error: { fontFamily: FONTS.bold },
});
