import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { Notice, useAnnouncement } from "@/design-system";
import { t } from "@/i18n";

/** Says why the sign-in screen has opened by itself. */
export function SessionNotice(): ReactElement | null {
  const { session, accountDeletion } = useStores();
  const isExpired = useStore(session, ({ status }) => status === "expired");
  const isDeleted = useStore(accountDeletion, (state) => state.isDeleted);
  useAnnouncement(isDeleted ? t("account.deletion.done") : null);
  if (isDeleted) return <Notice tone="energy" icon="check-circle" title={t("account.deletion.done")} />;
  if (!isExpired) return null;
  return <Notice tone="warning" icon="lock-clock" {...t("signIn.expired", { returnObjects: true })} />;
}
