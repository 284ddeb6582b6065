import type { FirmwareRelease } from "@leeway/contract/firmware";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ReleaseCard } from "@/components/firmware/release-card";
import { useStores } from "@/composition/app-context";
import { Notice } from "@/design-system";
import { getFirmwareFailure } from "@/domain/firmware/firmware-failure";
import { t } from "@/i18n";

interface ReleaseSectionProps {
  release: FirmwareRelease;
  /** Includes `release`. */
  availableReleases: readonly FirmwareRelease[];
}

export function ReleaseSection({ release, availableReleases }: ReleaseSectionProps): ReactElement {
  const { firmwareImages } = useStores();
  const savedIds = useStore(firmwareImages);
  const unsavedReleases = availableReleases.filter(({ id }) => !savedIds.includes(id));
  const download = useMutation({
    mutationFn: async () => {
      await Promise.all(unsavedReleases.map((unsavedRelease) => firmwareImages.load(unsavedRelease)));
    },
  });
  return (
    <>
      <ReleaseCard
        release={release}
        unsavedReleases={unsavedReleases}
        isDownloading={download.isPending}
        onDownload={download.mutate}
      />
      {download.isError && unsavedReleases.length > 0 && (
        <Notice
          tone="warning"
          icon="file-download-off"
          title={t("firmware.result.downloadFailed")}
          detail={t(`firmware.failures.${getFirmwareFailure(download.error)}`)}
        />
      )}
    </>
  );
}
