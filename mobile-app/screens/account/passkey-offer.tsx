import type { ReactElement } from "react";
import { useStore } from "zustand";
import { FailureNotice } from "@/components/account/failure-notice";
import { PasskeyOfferCard } from "@/components/account/passkey-offer-card";
import { useStores } from "@/composition/app-context";
import { t } from "@/i18n";
import { usePasskeyCreation } from "@/screens/account/passkey-queries";

export function PasskeyOffer(): ReactElement | null {
  const { passkeys } = useStores();
  const isOpen = useStore(passkeys.isOfferOpen);
  const creation = usePasskeyCreation();
  if (!isOpen || !passkeys.isSupported()) return null;
  return (
    <>
      <PasskeyOfferCard
        isBusy={creation.isPending}
        onAccept={creation.mutate}
        onDismiss={passkeys.closeOffer}
      />
      {creation.error && <FailureNotice title={t("account.passkeys.notCreated")} error={creation.error} />}
    </>
  );
}
