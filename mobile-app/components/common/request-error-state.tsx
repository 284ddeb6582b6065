import type { ReactElement } from "react";
import { describeError, isOfflineError } from "@/components/common/describe-error";
import { FailureIllustration } from "@/components/illustrations/failure-illustration";
import { OfflineIllustration } from "@/components/illustrations/offline-illustration";
import { EmptyState, Notice } from "@/design-system";
import { t } from "@/i18n";

interface RequestErrorProps {
  error: unknown;
  onRetry(): void;
}

function describeRequestError(error: unknown): { title: string; message: string } {
  return isOfflineError(error)
    ? { title: t("common.needsConnection"), message: t("common.offlineHint") }
    : { title: t("common.loadFailed"), message: describeError(error) };
}

/** Takes the place of content that could not be loaded. */
export function RequestErrorState({ error, onRetry }: RequestErrorProps): ReactElement {
  return (
    <EmptyState
      illustration={isOfflineError(error) ? <OfflineIllustration /> : <FailureIllustration />}
      {...describeRequestError(error)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

/** Stands above saved content that could not be refreshed. `detail` replaces the cause. */
export function RequestErrorNotice({
  error,
  onRetry,
  detail,
}: RequestErrorProps & { detail?: string }): ReactElement {
  const { title, message } = describeRequestError(error);
  return (
    <Notice
      tone="warning"
      icon={isOfflineError(error) ? "cloud-off" : "error-outline"}
      title={title}
      detail={detail ?? message}
      action={{ label: t("common.retry"), variant: "secondary", onPress: onRetry }}
    />
  );
}
