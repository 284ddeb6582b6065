import { type ReactElement, useState } from "react";
import { Sheet } from "@/components/common/sheet";
import { PreconditionList } from "@/components/firmware/precondition-list";
import { useStores } from "@/composition/app-context";
import { ActionButton } from "@/design-system";
import type { Precondition } from "@/domain/firmware/preconditions";
import type { FirmwareTarget } from "@/domain/ports/module-link";
import { t } from "@/i18n";

interface StartButtonProps {
  productId: string;
  target: FirmwareTarget;
  isRetry: boolean;
}

/** Stays enabled while a precondition is unmet, so that a tap can explain it. */
export function StartButton({ productId, target, isRetry }: StartButtonProps): ReactElement {
  const { firmwareUpdater } = useStores();
  const [blockers, setBlockers] = useState<Precondition[]>([]);
  return (
    <>
      <ActionButton
        label={t(isRetry ? "common.retry" : "firmware.start")}
        icon={isRetry ? "refresh" : "system-update-alt"}
        onPress={async () => setBlockers(await firmwareUpdater.start(productId, target))}
      />
      {blockers.length > 0 && (
        <Sheet title={t("firmware.preconditions.blockedTitle")} onClose={() => setBlockers([])}>
          <PreconditionList preconditions={blockers} />
        </Sheet>
      )}
    </>
  );
}
