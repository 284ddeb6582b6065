import type { Product } from "@leeway/contract/products";
import { type ReactElement, useState } from "react";
import { StackPage } from "@/components/common/page";
import { buildVersionRows } from "@/components/firmware/build-version-rows";
import { JobResultNotice } from "@/components/firmware/job-result-notice";
import { VersionList } from "@/components/firmware/version-list";
import { useStores } from "@/composition/app-context";
import type { FirmwareJob } from "@/domain/firmware/firmware-job";
import { t } from "@/i18n";
import { LinkNotice } from "@/screens/firmware/link-notice";
import { PreconditionSection } from "@/screens/firmware/precondition-section";
import { ReleaseCheck } from "@/screens/firmware/release-check";
import { ReleaseSection } from "@/screens/firmware/release-section";
import { StartButton } from "@/screens/firmware/start-button";
import { useAvailableUpdates } from "@/screens/firmware/use-available-updates";

export function UpdateOverview({
  outboard,
  lastJob,
}: {
  outboard: Product;
  lastJob?: FirmwareJob;
}): ReactElement {
  const { firmwareJobs } = useStores();
  const updates = useAvailableUpdates(outboard);
  const [selectedTarget, setSelectedTarget] = useState(lastJob?.target);
  const releases = updates?.map((update) => update.release) ?? [];
  const release = releases.find(({ target }) => target === selectedTarget) ?? releases.at(0);
  const rows = buildVersionRows(outboard, updates);
  const isRetry = lastJob?.state === "failed" && lastJob.target === release?.target;

  return (
    <StackPage
      title={t("firmware.title")}
      footer={release && <StartButton productId={outboard.id} target={release.target} isRetry={isRetry} />}
    >
      {lastJob && <JobResultNotice job={lastJob} onDismiss={() => firmwareJobs.remove(outboard.id)} />}
      {release && <LinkNotice outboard={outboard} />}
      <ReleaseCheck model={outboard.model} isUpToDate={rows.every(({ status }) => status === "upToDate")} />
      {release && <ReleaseSection release={release} availableReleases={releases} />}
      <VersionList
        model={outboard.model}
        rows={rows}
        selection={
          release && releases.length > 1 ? { target: release.target, onSelect: setSelectedTarget } : undefined
        }
      />
      {release && <PreconditionSection outboard={outboard} />}
    </StackPage>
  );
}
