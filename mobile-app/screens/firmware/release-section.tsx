import type { FirmwareRelease } from "@leeway/contract/firmware";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ReleaseCard } from "@/components/firmware/release-card";
import { useStores } from "@/composition/app-context";
import { Notice } from "@/design-system";
import { getFirmwareFailure } from "@/domain/firmware/firmware-failure";
import { t } from "@/i18n";

export function ReleaseSection({ release }: { release: FirmwareRelease }): ReactElement {
  const { firmwareImages } = useStores();
  const isSaved = useStore(firmwareImages, (savedIds) => savedIds.includes(release.id));
  // The bytes are discarded, so that the mutation cache does not keep them in memory.
  const download = useMutation({ mutationFn: async () => void (await firmwareImages.load(release)) });
  const unsavedStatus = download.isPending ? "downloading" : "missing";
  return (
    <>
      <ReleaseCard
        release={release}
        imageStatus={isSaved ? "saved" : unsavedStatus}
        onDownload={download.mutate}
      />
      {download.isError && (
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
