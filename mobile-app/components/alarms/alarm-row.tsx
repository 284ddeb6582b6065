import type { ReactElement } from "react";
import { SEVERITY_APPEARANCE } from "@/components/alarms/severity-appearance";
import { ListRow } from "@/design-system";
import { getAlarmSeverity } from "@/domain/alarms/alarm-definitions";
import { t } from "@/i18n";
import { getAlarmWording } from "@/i18n/alarm-wording";

interface AlarmRowProps {
  code: string;
  timeText: string;
  onPress?(): void;
}

export function AlarmRow({ code, timeText, onPress }: AlarmRowProps): ReactElement {
  const severity = getAlarmSeverity(code);
  return (
    <ListRow
      {...SEVERITY_APPEARANCE[severity]}
      title={getAlarmWording(code).title}
      subtitle={`${t(`alarms.severity.${severity}`)} · ${timeText}`}
      onPress={onPress}
    />
  );
}
