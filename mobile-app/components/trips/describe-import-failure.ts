import { LIMITS } from "@leeway/contract/limits";
import type { GpxFailure } from "@/domain/gpx/gpx-failure";
import { t } from "@/i18n";

export const MAX_GPX_FILE_SIZE_MB = LIMITS.gpxFileBytes / 1024 / 1024;

export type ImportFailure = GpxFailure | { reason: "unreadable" };

export function describeImportFailure(failure: ImportFailure): string {
  switch (failure.reason) {
    case "tooLarge":
      return t("trips.import.failure.tooLarge", { size: MAX_GPX_FILE_SIZE_MB });
    case "notGpx":
      return t("trips.import.failure.notGpx", { rootElement: failure.rootElement });
    case "malformedXml":
    case "badCoordinate":
      return t(`trips.import.failure.${failure.reason}`, { line: failure.line });
    default:
      return t(`trips.import.failure.${failure.reason}`);
  }
}
