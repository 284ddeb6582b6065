export type AlarmSeverity = "info" | "warning" | "critical";

interface AlarmDefinition {
  severity: AlarmSeverity;
  /** A heading of an article in server/content/. */
  manual: { articleId: string; anchor: string };
}

const BATTERY_SECTION = { articleId: "operation", anchor: "battery-alarms" } as const;
const MOTOR_SECTION = { articleId: "operation", anchor: "motor-temperature-alarms" } as const;
const PROPELLER_SECTION = { articleId: "operation", anchor: "propeller-alarms" } as const;
const THROTTLE_SECTION = { articleId: "operation", anchor: "throttle-alarms" } as const;
const CUT_OFF_SECTION = { articleId: "operation", anchor: "cut-off-switch-alarms" } as const;
const TILT_SECTION = { articleId: "operation", anchor: "tilt-alarms" } as const;
const CHARGING_SECTION = { articleId: "operation", anchor: "charging-alarms" } as const;
const COMMUNICATION_SECTION = { articleId: "operation", anchor: "communication-alarms" } as const;

/** Keyed by the code in a telemetry frame's `alm` field. The wording is in i18n/resources/alarm-texts.ts. */
export const ALARM_DEFINITIONS = {
  B12: { severity: "warning", manual: BATTERY_SECTION },
  B13: { severity: "critical", manual: BATTERY_SECTION },
  B14: { severity: "critical", manual: BATTERY_SECTION },
  B15: { severity: "info", manual: BATTERY_SECTION },
  B16: { severity: "warning", manual: BATTERY_SECTION },
  B17: { severity: "critical", manual: BATTERY_SECTION },
  M20: { severity: "warning", manual: MOTOR_SECTION },
  M21: { severity: "critical", manual: MOTOR_SECTION },
  M22: { severity: "warning", manual: MOTOR_SECTION },
  M23: { severity: "warning", manual: MOTOR_SECTION },
  P30: { severity: "critical", manual: PROPELLER_SECTION },
  P31: { severity: "warning", manual: PROPELLER_SECTION },
  P32: { severity: "warning", manual: PROPELLER_SECTION },
  T40: { severity: "info", manual: THROTTLE_SECTION },
  T41: { severity: "critical", manual: THROTTLE_SECTION },
  T42: { severity: "warning", manual: THROTTLE_SECTION },
  K50: { severity: "warning", manual: CUT_OFF_SECTION },
  K51: { severity: "critical", manual: CUT_OFF_SECTION },
  L60: { severity: "info", manual: TILT_SECTION },
  L61: { severity: "warning", manual: TILT_SECTION },
  C70: { severity: "info", manual: CHARGING_SECTION },
  C71: { severity: "info", manual: CHARGING_SECTION },
  C72: { severity: "warning", manual: CHARGING_SECTION },
  N80: { severity: "critical", manual: COMMUNICATION_SECTION },
  N81: { severity: "warning", manual: COMMUNICATION_SECTION },
  N82: { severity: "info", manual: COMMUNICATION_SECTION },
} as const satisfies Record<string, AlarmDefinition>;

export type AlarmCode = keyof typeof ALARM_DEFINITIONS;

export function isKnownAlarmCode(code: string): code is AlarmCode {
  return Object.hasOwn(ALARM_DEFINITIONS, code);
}

/** Newer firmware can report a code that this app version lacks; it counts as a warning. */
export function getAlarmSeverity(code: string): AlarmSeverity {
  return isKnownAlarmCode(code) ? ALARM_DEFINITIONS[code].severity : "warning";
}
