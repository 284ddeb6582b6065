import type { ReactElement } from "react";
import { PinIllustration } from "@/components/location/pin-illustration";
import { ActionButton, type ActionButtonProps, EmptyState } from "@/design-system";
import { t } from "@/i18n";
import type { PositionProblem } from "@/screens/location/use-origin";

const POSITION_ACTIONS = {
  undetermined: { labelKey: "places.usePosition", icon: "near-me" },
  denied: { labelKey: "common.openSettings", icon: "settings" },
  unavailable: { labelKey: "common.retry", icon: "refresh" },
} as const;

interface OriginPromptProps {
  problem: PositionProblem;
  message: string;
  onRequestPosition(): void;
  onTypePlace(): void;
}

/** Fills a screen that has neither a position nor a typed place. */
export function OriginPrompt({
  problem,
  message,
  onRequestPosition,
  onTypePlace,
}: OriginPromptProps): ReactElement {
  const { labelKey, icon } = POSITION_ACTIONS[problem];
  const positionAction: ActionButtonProps = { label: t(labelKey), icon, onPress: onRequestPosition };
  const placeAction: ActionButtonProps = {
    label: t("places.typePlace"),
    icon: "search",
    onPress: onTypePlace,
  };
  const canAskPermission = problem === "undetermined";
  return (
    <>
      <EmptyState
        illustration={<PinIllustration />}
        title={t(`places.problems.${problem}.title`)}
        message={message}
        action={canAskPermission ? positionAction : placeAction}
      />
      <ActionButton variant="secondary" {...(canAskPermission ? placeAction : positionAction)} />
    </>
  );
}
