import type { Product } from "@leeway/contract/products";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { Notice } from "@/design-system";
import { t } from "@/i18n";
import { ConnectionNotice } from "@/screens/dashboard/connection-notice";

/** Offers the way to a connection with `outboard`, when that needs the user. */
export function LinkNotice({ outboard: { id, model } }: { outboard: Product }): ReactElement | null {
  const { pairings, connection } = useStores();
  const isActive = useStore(pairings, ({ activeOutboard }) => activeOutboard?.id === id);
  const isDisconnected = useStore(connection, ({ status }) => status === "disconnected");
  if (isActive) return isDisconnected ? <ConnectionNotice productId={id} /> : null;
  return (
    <Notice
      tone="warning"
      icon="swap-horiz"
      title={t("firmware.otherOutboard.title", { model })}
      detail={t("firmware.otherOutboard.detail")}
      action={{
        label: t("firmware.otherOutboard.action"),
        variant: "secondary",
        onPress: () => pairings.select(id),
      }}
    />
  );
}
