import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { useStores } from "@/composition/app-context";
import { ListRow } from "@/design-system";
import { t } from "@/i18n";

export function SignOutRow(): ReactElement {
  const { session, sync } = useStores();
  const hasPendingWrites = useStore(sync.outbox, (entries) => entries.size > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon="logout" title={t("profile.signOut.action")} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          title={t("profile.signOut.title")}
          message={t(hasPendingWrites ? "profile.signOut.pendingMessage" : "profile.signOut.message")}
          confirmLabel={t("profile.signOut.action")}
          onConfirm={session.signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
