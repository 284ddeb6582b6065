import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { describeError } from "@/components/common/describe-error";
import { useStores } from "@/composition/app-context";
import { ActionButton, FieldMessage } from "@/design-system";
import { t } from "@/i18n";

export function PasskeyButton(): ReactElement | null {
  const { passkeys } = useStores();
  const signIn = useMutation({ mutationFn: passkeys.signIn });
  if (!passkeys.isSupported()) return null;
  return (
    <>
      <ActionButton
        variant="secondary"
        icon="vpn-key"
        label={t("signIn.usePasskey")}
        isBusy={signIn.isPending}
        onPress={signIn.mutate}
      />
      <FieldMessage error={signIn.error && describeError(signIn.error)} />
    </>
  );
}
