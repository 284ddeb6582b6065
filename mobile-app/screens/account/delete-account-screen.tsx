import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { DeletionWarning } from "@/components/account/deletion-warning";
import { FailureNotice } from "@/components/account/failure-notice";
import { StackPage } from "@/components/common/page";
import { useStores } from "@/composition/app-context";
import { ActionButton, TextField } from "@/design-system";
import { t } from "@/i18n";
import { useAccountEmail } from "@/screens/account/use-account-email";

export function DeleteAccountScreen(): ReactElement {
  const { accountDeletion } = useStores();
  const email = useAccountEmail();
  const [confirmationText, setConfirmationText] = useState("");
  const deletion = useMutation({
    mutationFn: accountDeletion.deleteAccount,
    onMutate: () => Keyboard.dismiss(),
  });

  const isConfirmed = confirmationText.trim().toUpperCase() === t("account.deletion.confirmationWord");
  const footer = (
    <>
      {deletion.error && <FailureNotice title={t("account.deletion.failed")} error={deletion.error} />}
      <ActionButton
        variant="danger"
        label={t("account.deletion.submit")}
        isDisabled={!isConfirmed}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
  return (
    <StackPage title={t("account.deletion.title")} footer={footer}>
      {email && <DeletionWarning email={email} />}
      <TextField
        label={t("account.deletion.confirmationLabel")}
        value={confirmationText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={deletion.isPending}
        onChangeText={setConfirmationText}
      />
    </StackPage>
  );
}
