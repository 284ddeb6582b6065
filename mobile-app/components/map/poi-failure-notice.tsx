import type { ReactElement } from "react";
import { Notice } from "@/design-system";
import { t } from "@/i18n";

export function PoiFailureNotice({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="error-outline"
      title={t("map.poisFailed")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
