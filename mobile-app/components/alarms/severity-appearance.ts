import type { GlyphName, Tone } from "@/design-system";
import type { AlarmSeverity } from "@/domain/alarms/alarm-definitions";

export const SEVERITY_APPEARANCE: Record<AlarmSeverity, { icon: GlyphName; tone: Tone }> = {
  info: { icon: "info", tone: "water" },
  warning: { icon: "warning", tone: "warning" },
  critical: { icon: "error", tone: "danger" },
};
