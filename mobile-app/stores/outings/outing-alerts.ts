import { createEmitter } from "@/domain/emitter";
import type { RecorderEvent } from "@/domain/outing/recorder-state";
import type { NotificationText, Notifier } from "@/domain/ports/notifier";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";
import { getAdviceWording } from "@/i18n/advice-wording";
import type { ConnectionStore } from "@/stores/outboard/connection-store";
import type { RecordingStore } from "@/stores/outings/recording-store";
import type { TrackingStore } from "@/stores/outings/tracking-store";
import type { SystemStatusStore } from "@/stores/system-status-store";

/** Warnings during an outing. In the background they are notifications. */
export interface OutingAlerts {
  onForegroundAlert(listener: Listener<NotificationText>): Unsubscribe;
}

interface Dependencies {
  systemStatus: SystemStatusStore;
  connection: ConnectionStore;
  recording: RecordingStore;
  tracking: TrackingStore;
  getFormatter(): Formatter;
}

export function createOutingAlerts(
  notifier: Notifier,
  { systemStatus, connection, recording, tracking, getFormatter }: Dependencies,
): OutingAlerts {
  const foregroundAlerts = createEmitter<NotificationText>();
  const isInBackground = (): boolean => !systemStatus.getState().isForeground;
  const lacksTracking = (): boolean => isInBackground() && tracking.getState().status !== "on";
  let isLinkLossReported = false;

  function describeAdvice(): NotificationText | null {
    const { estimate } = recording.getState();
    if (estimate?.status !== "ready") return null;
    const { title, detail } = getAdviceWording(estimate.advice, estimate.figures, getFormatter());
    return { title, body: detail };
  }

  function describeEvent({ kind }: RecorderEvent): NotificationText | null {
    const alerts = t("returnAdvice.alerts", { returnObjects: true });
    switch (kind) {
      case "advice-escalated":
        return describeAdvice();
      case "river-bend":
        return alerts.riverBend;
      case "link-lost":
        return isLinkLossReported ? null : alerts.linkLost;
      case "position-lost":
        return lacksTracking() ? alerts.positionPaused : alerts.positionLost;
      case "outing-started":
        return lacksTracking() ? alerts.started : null;
      case "outing-ended":
        return isInBackground() ? alerts.ended : null;
      // After a restart in the background, the recorder has seen no link that it could report as lost.
      case "reconnect-needed":
        return isInBackground() && !isLinkLossReported ? alerts.linkLost : null;
    }
  }

  function raiseAlert(alert: NotificationText | null): void {
    if (!alert) return;
    if (isInBackground()) void notifier.notify(alert);
    else foregroundAlerts.emit(alert);
  }

  function reportEvent(event: RecorderEvent): void {
    raiseAlert(describeEvent(event));
    if (event.kind === "link-lost" || event.kind === "reconnect-needed") isLinkLossReported = true;
  }

  recording.onEvent(reportEvent);
  // Without tracking, a disconnection is the last thing to wake the app, so the recorder's timeout never runs.
  connection.subscribe(({ status }) => {
    if (status === "retrying" && recording.getState().outing && lacksTracking())
      reportEvent({ kind: "link-lost" });
  });
  connection.onSample(() => {
    isLinkLossReported = false;
  });
  recording.saveStatus.subscribe(({ hasSaveFailed }) => {
    if (hasSaveFailed) raiseAlert(t("returnAdvice.alerts.notSaved", { returnObjects: true }));
  });

  return { onForegroundAlert: foregroundAlerts.subscribe };
}
