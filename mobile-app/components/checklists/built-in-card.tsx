import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  type GlyphName,
  Icon,
  Pill,
  SPACE,
  Surface,
  type Tone,
  Touchable,
  useColors,
} from "@/design-system";
import { t } from "@/i18n";

interface BuiltInCardProps {
  title: string;
  subtitle: string;
  icon: GlyphName;
  tone: Tone;
  isInProgress: boolean;
  onPress(): void;
}

export function BuiltInCard({
  title,
  subtitle,
  icon,
  tone,
  isInProgress,
  onPress,
}: BuiltInCardProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable onPress={() => onPress()}>
      <Surface isMain tone={tone} style={styles.card}>
        <View style={styles.topLine}>
          <Icon name={icon} size={32} color={colors[tone].accent} />
          <Pill
            isRaised
            tone={tone}
            icon="play-arrow"
            label={t(isInProgress ? "checklists.resume" : "checklists.start")}
          />
        </View>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {subtitle}
        </AppText>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  topLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: SPACE.s,
  },
});
