import type { Product } from "@leeway/contract/products";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { StackPage } from "@/components/common/page";
import { buildVersionRows } from "@/components/firmware/build-version-rows";
import { ProgressCard } from "@/components/firmware/progress-card";
import { VersionList } from "@/components/firmware/version-list";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import type { FirmwareJob } from "@/domain/firmware/firmware-job";
import { t } from "@/i18n";
import { PreconditionSection } from "@/screens/firmware/precondition-section";
import { useAvailableUpdates } from "@/screens/firmware/use-available-updates";

function LiveProgress({ job }: { job: FirmwareJob }): ReactElement {
  const progress = useFocusedStore(useStores().firmwareUpdater, (state) => state.progress);
  return <ProgressCard job={job} progress={progress} />;
}

export function RunningUpdate({ outboard, job }: { outboard: Product; job: FirmwareJob }): ReactElement {
  const navigation = useNavigation();
  const { firmwareUpdater } = useStores();
  const updates = useAvailableUpdates(outboard);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const isInstalling = job.state === "verifying";
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  function leaveScreen(action: NavigationAction): void {
    firmwareUpdater.stop();
    navigation.dispatch(action);
  }

  return (
    <StackPage title={t("firmware.title")}>
      <LiveProgress job={job} />
      <VersionList model={outboard.model} rows={buildVersionRows(outboard, updates, job)} />
      {/* The restart ends the connection, which would show as an unmet precondition. */}
      {!isInstalling && <PreconditionSection outboard={outboard} />}
      {leaveAction && (
        <ConfirmationSheet
          {...t(isInstalling ? "firmware.leave.whileInstalling" : "firmware.leave.beforeInstall", {
            returnObjects: true,
          })}
          isDestructive={!isInstalling}
          onConfirm={() => leaveScreen(leaveAction)}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </StackPage>
  );
}
