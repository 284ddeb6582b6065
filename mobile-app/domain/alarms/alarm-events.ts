import * as z from "zod";
import { type AlarmSeverity, getAlarmSeverity } from "@/domain/alarms/alarm-definitions";

export const alarmEventSchema = z.object({
  id: z.string(),
  productId: z.string(),
  code: z.string(),
  raisedAt: z.string(),
  clearedAt: z.string().nullable(),
  /** Whether the user has opened the alarm. */
  isAcknowledged: z.boolean(),
  isNotified: z.boolean(),
});
export type AlarmEvent = z.infer<typeof alarmEventSchema>;

const SEVERITY_RANKS: Record<AlarmSeverity, number> = { critical: 0, warning: 1, info: 2 };

function compareNewestFirst(a: AlarmEvent, b: AlarmEvent): number {
  return Date.parse(b.raisedAt) - Date.parse(a.raisedAt);
}

/** Most severe first, then newest first. */
export function listActiveEvents(events: Iterable<AlarmEvent>): AlarmEvent[] {
  const getRank = ({ code }: AlarmEvent): number => SEVERITY_RANKS[getAlarmSeverity(code)];
  return [...events]
    .filter((event) => !event.clearedAt)
    .sort((a, b) => getRank(a) - getRank(b) || compareNewestFirst(a, b));
}

/** Newest first. */
export function listClearedEvents(events: Iterable<AlarmEvent>): AlarmEvent[] {
  return [...events].filter((event) => event.clearedAt).sort(compareNewestFirst);
}

/** A critical alarm calls for attention until the user opens it or it clears. */
export function needsAttention({ code, isAcknowledged }: AlarmEvent): boolean {
  return getAlarmSeverity(code) === "critical" && !isAcknowledged;
}
