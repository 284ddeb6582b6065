import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Sheet } from "@/components/common/sheet";
import { useServices, useStores } from "@/composition/app-context";
import {
  ActionButton,
  AppText,
  ButtonRow,
  Icon,
  Notice,
  SPACE,
  Surface,
  useAnnouncement,
  useColors,
} from "@/design-system";
import { t } from "@/i18n";
import { MIN_PHONE_BATTERY_PCT } from "@/stores/outings/tracking-store";

const LIMIT = { minLevelPct: MIN_PHONE_BATTERY_PCT };

/** Why tracking is off or cannot warn, and the way to the setting that fixes it. */
export function TrackingProblemNotice(): ReactElement | null {
  const { links } = useServices();
  const state = useStore(useStores().tracking);
  const settingsAction = {
    label: t("tracking.settings"),
    variant: "secondary",
    onPress: links.openAppSettings,
  } as const;
  if (state.status === "on" && !state.canNotify) {
    const { title, body } = t("tracking.notificationsOff", { returnObjects: true });
    return (
      <Notice tone="warning" icon="notifications-off" title={title} detail={body} action={settingsAction} />
    );
  }
  if (state.status !== "off" || !state.problem) return null;
  return (
    <Notice
      tone="warning"
      icon={state.problem === "lowBattery" ? "battery-alert" : "location-off"}
      title={t(`tracking.problems.${state.problem}.title`)}
      detail={t(`tracking.problems.${state.problem}.body`, LIMIT)}
      action={state.problem === "permissionDenied" ? settingsAction : undefined}
    />
  );
}

/** Comes before the permission request. */
export function BatteryWarning({
  onConfirm,
  onCancel,
}: {
  onConfirm(): void;
  onCancel(): void;
}): ReactElement {
  const { tracking } = useStores();
  const colors = useColors();
  const isStarting = useStore(tracking, ({ status }) => status === "starting");
  useAnnouncement(t("tracking.warning.title"));
  return (
    <Surface tone="warning" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="battery-alert" size={26} color={colors.warning.accent} />
        <AppText variant="button" style={styles.title}>
          {t("tracking.warning.title")}
        </AppText>
      </View>
      <AppText variant="secondary" color={colors.foregroundSecondary}>
        {t("tracking.warning.message", LIMIT)}
      </AppText>
      <ButtonRow>
        <ActionButton isCompact variant="secondary" label={t("tracking.warning.cancel")} onPress={onCancel} />
        <ActionButton
          isCompact
          isBusy={isStarting}
          label={t("tracking.warning.confirm")}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Surface>
  );
}

/** Stays open, with the reason, when tracking does not start. */
export function BatteryWarningSheet({ onClose }: { onClose(): void }): ReactElement {
  const { tracking } = useStores();

  async function startTracking(): Promise<void> {
    await tracking.start();
    if (tracking.getState().status === "on") onClose();
  }

  return (
    <Sheet title={t("tracking.title")} onClose={onClose}>
      <TrackingProblemNotice />
      <BatteryWarning onConfirm={startTracking} onCancel={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  title: { flex: 1 },
});
