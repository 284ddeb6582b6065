import { isKnownAlarmCode } from "@/domain/alarms/alarm-definitions";
import { t } from "@/i18n";

export interface AlarmWording {
  title: string;
  hint: string;
  explanation: string;
  actions: readonly string[];
}

export function getAlarmWording(code: string): AlarmWording {
  return t(`alarmTexts.${isKnownAlarmCode(code) ? code : "unknown"}`, { returnObjects: true });
}
