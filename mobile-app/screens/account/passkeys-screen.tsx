import type { ReactElement } from "react";
import { FailureNotice } from "@/components/account/failure-notice";
import { StackPage } from "@/components/common/page";
import { RequestErrorNotice, RequestErrorState } from "@/components/common/request-error-state";
import { useStores } from "@/composition/app-context";
import { ActionButton, Notice, Skeleton } from "@/design-system";
import { t } from "@/i18n";
import { PasskeyList } from "@/screens/account/passkey-list";
import { usePasskeyCreation, usePasskeyList } from "@/screens/account/passkey-queries";

function CreationControls(): ReactElement {
  const { passkeys } = useStores();
  const creation = usePasskeyCreation();
  if (!passkeys.isSupported()) {
    return (
      <Notice tone="neutral" icon="info" {...t("account.passkeys.unsupported", { returnObjects: true })} />
    );
  }
  return (
    <>
      {creation.error && <FailureNotice title={t("account.passkeys.notCreated")} error={creation.error} />}
      <ActionButton
        icon="add"
        label={t("account.passkeys.create")}
        isBusy={creation.isPending}
        onPress={creation.mutate}
      />
    </>
  );
}

export function PasskeysScreen(): ReactElement {
  const { data: passkeys, error, refetch } = usePasskeyList();
  const title = t("account.passkeys.title");
  if (!passkeys) {
    return (
      <StackPage title={title}>
        {error ? (
          <RequestErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton label={t("common.loading")} rowCount={2} />
        )}
      </StackPage>
    );
  }
  return (
    <StackPage title={title} footer={<CreationControls />}>
      {error && <RequestErrorNotice error={error} onRetry={refetch} />}
      <PasskeyList passkeys={passkeys} />
    </StackPage>
  );
}
