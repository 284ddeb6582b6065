import type { ReactElement } from "react";
import { SEVERITY_APPEARANCE } from "@/components/alarms/severity-appearance";
import { Notice } from "@/design-system";
import { getAlarmSeverity } from "@/domain/alarms/alarm-definitions";
import { t } from "@/i18n";
import { getAlarmWording } from "@/i18n/alarm-wording";

interface ActiveAlarmNoticeProps {
  code: string;
  otherAlarmCount: number;
  isCompact?: boolean;
  onPress(): void;
}

export function ActiveAlarmNotice({
  code,
  otherAlarmCount,
  isCompact,
  onPress,
}: ActiveAlarmNoticeProps): ReactElement {
  const severity = getAlarmSeverity(code);
  const { icon, tone } = SEVERITY_APPEARANCE[severity];
  const { title, hint } = getAlarmWording(code);
  const detail = `${t(`alarms.severity.${severity}`)} · ${hint}`;
  return (
    <Notice
      tone={severity === "critical" ? "critical" : tone}
      icon={icon}
      title={title}
      detail={detail}
      badge={otherAlarmCount > 0 ? t("alarms.moreCount", { count: otherAlarmCount }) : undefined}
      isCompact={isCompact}
      onPress={onPress}
    />
  );
}
