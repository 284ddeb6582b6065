import { RequestError } from "@/domain/api/request-error";
import { UserInputError } from "@/domain/user-input-error";
import { t } from "@/i18n";

export function isOfflineError(error: unknown): boolean {
  return error instanceof RequestError && error.failure.kind === "offline";
}

/** One or two sentences for the user about any failed action. */
export function describeError(error: unknown): string {
  if (error instanceof UserInputError) return error.message;
  if (!(error instanceof RequestError)) return t("common.errors.unexpected");
  const { failure } = error;
  return failure.kind === "refused" ? failure.message : t(`common.errors.${failure.kind}`);
}
