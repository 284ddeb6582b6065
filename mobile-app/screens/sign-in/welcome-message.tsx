import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { AppText, Notice, useAnnouncement, useColors } from "@/design-system";
import { t } from "@/i18n";

/** The introduction, or the reason why the sign-in screen has opened by itself. */
export function WelcomeMessage(): ReactElement {
  const colors = useColors();
  const { session, accountDeletion } = useStores();
  const isExpired = useStore(session, ({ status }) => status === "expired");
  const isDeleted = useStore(accountDeletion, (state) => state.isDeleted);
  useAnnouncement(isDeleted ? t("account.deletion.done.title") : null);
  if (isDeleted)
    return (
      <Notice tone="energy" icon="check-circle" {...t("account.deletion.done", { returnObjects: true })} />
    );
  if (!isExpired) return <AppText color={colors.foregroundSecondary}>{t("signIn.introduction")}</AppText>;
  return <Notice tone="warning" icon="lock-clock" {...t("signIn.expired", { returnObjects: true })} />;
}
