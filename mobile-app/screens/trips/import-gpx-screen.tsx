import type { ReactElement } from "react";
import { useFormatter } from "@/components/common/formatter-context";
import { StackPage } from "@/components/common/page";
import { FailureIllustration } from "@/components/illustrations/failure-illustration";
import { describeImportFailure, MAX_GPX_FILE_SIZE_MB } from "@/components/trips/describe-import-failure";
import { GpxIllustration } from "@/components/trips/gpx-illustration";
import { ActionButton, EmptyState, LevelCard } from "@/design-system";
import { t } from "@/i18n";
import { ImportChoicePage } from "@/screens/trips/import-choice-page";
import { useGpxImport } from "@/screens/trips/use-gpx-import";

export function ImportGpxScreen(): ReactElement {
  const { state, pickFile, cancelImport } = useGpxImport();
  const formatter = useFormatter();
  if (state.status === "imported") return <ImportChoicePage candidates={state.trips} />;

  return (
    <StackPage title={t("trips.import.title")}>
      {(state.status === "idle" || state.status === "cancelled") && (
        <EmptyState
          illustration={<GpxIllustration />}
          title={t("trips.import.introTitle")}
          message={t("trips.import.introMessage", { size: MAX_GPX_FILE_SIZE_MB })}
          action={{ label: t("trips.import.choose"), icon: "folder-open", onPress: pickFile }}
        />
      )}
      {state.status === "reading" && (
        <>
          <LevelCard
            label={t("trips.import.reading", { name: state.fileName })}
            ratio={state.ratio}
            tone="water"
            {...formatter.formatPercent(state.ratio * 100)}
          />
          <ActionButton label={t("common.cancel")} variant="secondary" onPress={cancelImport} />
        </>
      )}
      {state.status === "failed" && (
        <EmptyState
          illustration={<FailureIllustration />}
          title={t("trips.import.failedTitle")}
          message={describeImportFailure(state.failure)}
          action={{ label: t("trips.import.chooseAnother"), icon: "folder-open", onPress: pickFile }}
        />
      )}
    </StackPage>
  );
}
