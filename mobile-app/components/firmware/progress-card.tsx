import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { AppText, LevelCard, SPACE, useAnnouncement, useColors } from "@/design-system";
import type { FirmwareJob } from "@/domain/firmware/firmware-job";
import type { Progress } from "@/domain/firmware/progress-reporter";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";

function describeProgress(
  { state, target }: FirmwareJob,
  { progressPct, remainingMs }: Progress,
  formatter: Formatter,
): { step: string; progressPct: number; hint: string } {
  if (state === "verifying") {
    return {
      step: t("firmware.progress.restarting"),
      progressPct: 100,
      hint: t("firmware.progress.restartHint"),
    };
  }
  const step = t(
    state === "pending" ? "firmware.progress.downloading" : `firmware.progress.sending.${target}`,
  );
  const hint = t("firmware.progress.hint");
  if (remainingMs === null) return { step, progressPct, hint };
  const remaining = t("firmware.progress.remaining", {
    interval: formatter.formatInterval(Math.max(remainingMs, 1_000)),
  });
  return { step, progressPct, hint: `${remaining} ${hint}` };
}

export function ProgressCard({ job, progress }: { job: FirmwareJob; progress: Progress }): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const { step, progressPct, hint } = describeProgress(job, progress, formatter);
  const { value, unit } = formatter.formatPercent(progressPct);
  useAnnouncement(step);
  return (
    <>
      <LevelCard
        label={step.toUpperCase()}
        ratio={progressPct / 100}
        tone="water"
        value={value}
        unit={unit}
      />
      <AppText variant="secondary" color={colors.foregroundSecondary} style={styles.hint}>
        {hint}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginHorizontal: SPACE.xs } });
