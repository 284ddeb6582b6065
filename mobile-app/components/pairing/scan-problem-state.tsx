import type { ReactElement } from "react";
import { ModuleIllustration } from "@/components/illustrations/module-illustration";
import { EmptyState } from "@/design-system";
import type { BluetoothState } from "@/domain/ports/module-link";
import { t } from "@/i18n";

export type ScanProblem = Exclude<BluetoothState, "ready"> | "scanFailed";

interface ScanProblemStateProps {
  problem: ScanProblem;
  onRetry(): void;
  onOpenSettings(): void;
}

export function ScanProblemState({ problem, onRetry, onOpenSettings }: ScanProblemStateProps): ReactElement {
  const retryAction = { label: t("common.retry"), onPress: onRetry };
  const action = {
    permissionDenied: { label: t("common.openSettings"), onPress: onOpenSettings },
    locationOff: retryAction,
    scanFailed: retryAction,
    poweredOff: undefined,
    unsupported: undefined,
  }[problem];
  return (
    <EmptyState
      illustration={<ModuleIllustration />}
      {...t(`pairing.unavailable.${problem}`, { returnObjects: true })}
      action={action}
    />
  );
}
