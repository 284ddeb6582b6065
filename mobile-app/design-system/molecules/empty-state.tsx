import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, type ActionButtonProps } from "@/design-system/atoms/action-button";
import { AppText } from "@/design-system/atoms/app-text";
import { useColors } from "@/design-system/theme/theme-context";
import { RADIUS, SPACE } from "@/design-system/tokens";

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ActionButtonProps;
}

/** For an empty list, a locked feature or a failure: a picture, one sentence and one action. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {illustration}
      <View style={styles.content}>
        <AppText variant="heading">{title}</AppText>
        <AppText color={colors.foregroundSecondary}>{message}</AppText>
        {action && (
          <View style={styles.action}>
            <ActionButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.mainCard, overflow: "hidden" },
  content: { gap: SPACE.s, padding: SPACE.l },
  action: { marginTop: SPACE.s },
});
