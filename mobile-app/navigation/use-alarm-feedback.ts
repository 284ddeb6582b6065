import { useEffect } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { playAlarmHaptic, useAnnouncement } from "@/design-system";
import { needsAttention } from "@/domain/alarms/alarm-events";
import { getAlarmWording } from "@/i18n/alarm-wording";
import { useStackMessage } from "@/navigation/use-stack-message";

const VIBRATION_INTERVAL_MS = 1_500;

/** On every screen: announces the most severe alarm, and vibrates while a critical one is unopened. */
export function useAlarmFeedback(): void {
  const { alarms, systemStatus } = useStores();
  const code = useStore(alarms, ({ active }) => active[0]?.code);
  const isUrgent = useStore(alarms, ({ active }) => active.some(needsAttention));
  const isForeground = useStore(systemStatus, (status) => status.isForeground);

  const title = code && getAlarmWording(code).title;
  useAnnouncement(title);
  useStackMessage(isUrgent ? title : undefined);
  useEffect(() => {
    if (!isUrgent || !isForeground) return;
    playAlarmHaptic();
    const timer = setInterval(playAlarmHaptic, VIBRATION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isUrgent, isForeground]);
}
