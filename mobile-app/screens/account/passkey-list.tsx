import type { Passkey } from "@leeway/contract/passkeys";
import { type ReactElement, useState } from "react";
import { FailureNotice } from "@/components/account/failure-notice";
import { PasskeyIllustration } from "@/components/account/passkey-illustration";
import { PasskeyRow } from "@/components/account/passkey-row";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { AppText, EmptyState, ListGroup, SectionLabel, useColors } from "@/design-system";
import { t } from "@/i18n";
import { usePasskeyRemoval } from "@/screens/account/passkey-queries";

export function PasskeyList({ passkeys }: { passkeys: readonly Passkey[] }): ReactElement {
  const colors = useColors();
  const removal = usePasskeyRemoval();
  const [confirmingId, setConfirmingId] = useState<string | null>(null);

  if (passkeys.length === 0) {
    return (
      <EmptyState
        illustration={<PasskeyIllustration />}
        title={t("account.passkeys.emptyTitle")}
        message={t("account.passkeys.introduction")}
      />
    );
  }

  return (
    <>
      <AppText color={colors.foregroundSecondary}>{t("account.passkeys.introduction")}</AppText>
      {removal.error && <FailureNotice title={t("account.passkeys.remove.failed")} error={removal.error} />}
      <SectionLabel>{t("account.passkeys.listLabel")}</SectionLabel>
      <ListGroup>
        {passkeys.map((passkey) => (
          <PasskeyRow
            key={passkey.id}
            passkey={passkey}
            isRemoving={removal.isPending && removal.variables === passkey.id}
            onRemove={() => setConfirmingId(passkey.id)}
          />
        ))}
      </ListGroup>
      {confirmingId && (
        <ConfirmationSheet
          title={t("account.passkeys.remove.title")}
          message={t("account.passkeys.remove.message")}
          confirmLabel={t("account.passkeys.remove.action")}
          isDestructive
          onConfirm={() => removal.mutate(confirmingId)}
          onClose={() => setConfirmingId(null)}
        />
      )}
    </>
  );
}
