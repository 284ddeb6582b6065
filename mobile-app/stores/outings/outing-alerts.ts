import { createEmitter } from "@/domain/emitter";
import type { RecorderEvent } from "@/domain/outing/recorder-state";
import type { NotificationText, Notifier } from "@/domain/ports/notifier";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";
import { getAdviceWording } from "@/i18n/advice-wording";
import type { RecordingStore } from "@/stores/outings/recording-store";
import type { TrackingStore } from "@/stores/outings/tracking-store";
import type { SystemStatusStore } from "@/stores/system-status-store";

/** Warnings during an outing. In the background they are notifications. */
export interface OutingAlerts {
  onForegroundAlert(listener: Listener<NotificationText>): Unsubscribe;
}

interface Dependencies {
  systemStatus: SystemStatusStore;
  recording: RecordingStore;
  tracking: TrackingStore;
  getFormatter(): Formatter;
}

export function createOutingAlerts(
  notifier: Notifier,
  { systemStatus, recording, tracking, getFormatter }: Dependencies,
): OutingAlerts {
  const foregroundAlerts = createEmitter<NotificationText>();

  function describeAdvice(): NotificationText | null {
    const { estimate } = recording.getState();
    if (estimate?.status !== "ready") return null;
    const { title, detail } = getAdviceWording(estimate.advice, estimate.figures, getFormatter());
    return { title, body: detail };
  }

  function describeEvent({ kind }: RecorderEvent): NotificationText | null {
    const alerts = t("returnAdvice.alerts", { returnObjects: true });
    const isInBackground = !systemStatus.getState().isForeground;
    const lacksTracking = isInBackground && tracking.getState().status !== "on";
    switch (kind) {
      case "advice-escalated":
        return describeAdvice();
      case "link-lost":
        return alerts.linkLost;
      case "position-lost":
        return lacksTracking ? alerts.positionPaused : alerts.positionLost;
      case "outing-started":
        return lacksTracking ? alerts.started : null;
      case "outing-ended":
        return isInBackground ? alerts.ended : null;
      case "reconnect-needed":
        return null;
    }
  }

  function raiseAlert(alert: NotificationText | null): void {
    if (!alert) return;
    if (systemStatus.getState().isForeground) foregroundAlerts.emit(alert);
    else void notifier.notify(alert);
  }

  recording.onEvent((event) => raiseAlert(describeEvent(event)));
  recording.saveStatus.subscribe(({ hasSaveFailed }) => {
    if (hasSaveFailed) raiseAlert(t("returnAdvice.alerts.notSaved", { returnObjects: true }));
  });

  return { onForegroundAlert: foregroundAlerts.subscribe };
}
