import type { Product } from "@leeway/contract/products";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ConfirmedRow } from "@/components/account/confirmed-row";
import { describeError } from "@/components/common/describe-error";
import { useStores } from "@/composition/app-context";
import { ActionButton, ListRow, useSnackbar } from "@/design-system";
import { t } from "@/i18n";
import { useOutboardLink } from "@/screens/products/use-outboard-link";

const STATUS_APPEARANCES = {
  connected: { name: "connected", icon: "bluetooth-connected", tone: "energy" },
  connecting: { name: "connecting", icon: "bluetooth-searching", tone: "water" },
  retrying: { name: "disconnected", icon: "bluetooth-searching", tone: "neutral" },
  disconnected: { name: "disconnected", icon: "bluetooth-disabled", tone: "neutral" },
  idle: { name: "disconnected", icon: "bluetooth-disabled", tone: "neutral" },
} as const;

export function ModuleRow({ outboard }: { outboard: Product }): ReactElement | null {
  const { pairings } = useStores();
  const { connectionStatus } = useOutboardLink(outboard);
  const moduleName = useStore(pairings, () => pairings.findPairing(outboard.id)?.name);
  if (moduleName === undefined) return null;

  const { name, icon, tone } = STATUS_APPEARANCES[connectionStatus];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={moduleName}
      subtitle={t(`dashboard.status.${name}`)}
      control={
        connectionStatus === "idle" && (
          <ActionButton
            isCompact
            variant="tonal"
            label={t("products.connection.connect")}
            onPress={() => pairings.select(outboard.id)}
          />
        )
      }
    />
  );
}

export function OtherPhonesRow({ outboard }: { outboard: Product }): ReactElement {
  const { productActions } = useStores();
  const showMessage = useSnackbar();
  const isConnected = useOutboardLink(outboard).connectionStatus === "connected";
  const removal = useMutation({
    mutationFn: () => productActions.removeOtherPhones(outboard.id),
    onSuccess: () => showMessage(t("products.otherPhones.done")),
    onError: () => showMessage(t("products.otherPhones.failed")),
  });
  const hint = t(isConnected ? "products.otherPhones.hint" : "products.otherPhones.needsConnection");
  return (
    <ConfirmedRow
      icon="phonelink-erase"
      title={t("products.otherPhones.action")}
      subtitle={removal.isPending ? t("products.otherPhones.pending") : hint}
      question={t("products.otherPhones.title")}
      message={t("products.otherPhones.message")}
      isDestructive
      isDisabled={!isConnected || removal.isPending}
      onConfirm={removal.mutate}
    />
  );
}

export function UnpairRow({ outboard }: { outboard: Product }): ReactElement {
  const { connection } = useStores();
  const showMessage = useSnackbar();
  const unpairing = useMutation({
    mutationFn: () => connection.unpair(outboard.id),
    onSuccess: () => showMessage(t("products.unpair.done")),
    onError: (error) => showMessage(describeError(error)),
  });
  return (
    <ConfirmedRow
      icon="link-off"
      title={t("products.unpair.action")}
      question={t("products.unpair.title")}
      message={t("products.unpair.message", { model: outboard.model })}
      isDestructive
      isDisabled={unpairing.isPending}
      onConfirm={unpairing.mutate}
    />
  );
}
