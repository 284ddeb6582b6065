import type { ReactElement } from "react";
import { describeError, isOfflineError } from "@/components/common/describe-error";
import { Notice, useAnnouncement } from "@/design-system";

/** Says what did not happen in `title`, and why below it. */
export function FailureNotice({ title, error }: { title: string; error: unknown }): ReactElement {
  const detail = describeError(error);
  useAnnouncement(`${title} ${detail}`);
  return (
    <Notice
      tone="danger"
      icon={isOfflineError(error) ? "cloud-off" : "error"}
      title={title}
      detail={detail}
    />
  );
}
