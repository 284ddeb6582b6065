import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SEVERITY_APPEARANCE } from "@/components/alarms/severity-appearance";
import {
  AppText,
  type GlyphName,
  Icon,
  ListGroup,
  ListRow,
  Pill,
  SectionLabel,
  SPACE,
  Surface,
  useColors,
  useWindowSizeClass,
} from "@/design-system";
import { getAlarmSeverity } from "@/domain/alarms/alarm-definitions";
import { t } from "@/i18n";
import { getAlarmWording } from "@/i18n/alarm-wording";

const STEP_ICONS: readonly GlyphName[] = ["looks-one", "looks-two", "looks-3", "looks-4"];

export function AlarmExplanation({ code, isActive }: { code: string; isActive: boolean }): ReactElement {
  const colors = useColors();
  const { isNarrow } = useWindowSizeClass();
  const severity = getAlarmSeverity(code);
  const { icon, tone } = SEVERITY_APPEARANCE[severity];
  const { title, explanation, actions } = getAlarmWording(code);
  const stateText = t(isActive ? "alarms.state.active" : "alarms.state.cleared");
  return (
    <>
      <Surface isMain tone={isActive ? tone : "neutral"} style={styles.card}>
        <View style={styles.top}>
          <Icon name={icon} size={42} color={colors[tone].accent} />
          <Pill isRaised={isActive} label={`${t(`alarms.severity.${severity}`)} · ${stateText}`} />
        </View>
        <AppText variant={isNarrow ? "heading" : "headline"}>{title}</AppText>
        <AppText color={colors.foregroundSecondary}>{explanation}</AppText>
      </Surface>
      <SectionLabel>{t("alarms.whatToDo")}</SectionLabel>
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow key={action} icon={STEP_ICONS[index]} title={action} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap, paddingVertical: SPACE.l },
  top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
