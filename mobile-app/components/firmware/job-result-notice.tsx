import type { ReactElement } from "react";
import { Notice, type NoticeProps, useAnnouncement } from "@/design-system";
import type { FirmwareJob } from "@/domain/firmware/firmware-job";
import { t } from "@/i18n";

interface JobResultNoticeProps {
  /** A job that is no longer running. */
  job: FirmwareJob;
  onDismiss(): void;
}

function describeResult({ job, onDismiss }: JobResultNoticeProps): NoticeProps {
  if (job.state === "failed") {
    const reason = t(`firmware.failures.${job.error}`);
    const detail = t("firmware.result.failed.detail", { reason });
    return { tone: "danger", icon: "error", title: t("firmware.result.failed.title"), detail };
  }
  if (job.state === "done") {
    const target = t(`firmware.targets.${job.target}`);
    const detail = t("firmware.result.done.detail", { target, version: job.toVer });
    return { tone: "energy", icon: "check-circle", title: t("firmware.result.done.title"), detail };
  }
  return {
    tone: "warning",
    icon: "hourglass-top",
    title: t("firmware.result.unconfirmed.title"),
    detail: t("firmware.result.unconfirmed.detail", { version: job.toVer }),
    action: { label: t("firmware.result.unconfirmed.action"), variant: "secondary", onPress: onDismiss },
  };
}

export function JobResultNotice(props: JobResultNoticeProps): ReactElement {
  const notice = describeResult(props);
  useAnnouncement(`${notice.title}. ${notice.detail}`);
  return <Notice {...notice} />;
}
