import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { useNow } from "@/components/common/use-now";
import { useServices, useStores } from "@/composition/app-context";
import { Notice } from "@/design-system";
import { t } from "@/i18n";

/** Why the gauges are not live, and what to do about it. */
export function ConnectionNotice({ productId }: { productId: string }): ReactElement {
  const navigation = useNavigation();
  const { links } = useServices();
  const { connection, telemetry } = useStores();
  const formatter = useFormatter();
  const nowMs = useNow(1_000);
  const state = useStore(connection);
  const receivedAtMs = useStore(telemetry, (current) => current.receivedAtMs);
  const age = formatter.formatInterval(nowMs - (receivedAtMs ?? nowMs));
  const detail =
    receivedAtMs === null
      ? t("dashboard.connection.searchingHint")
      : t("dashboard.connection.lastReading", { age });

  if (state.status === "retrying") {
    return (
      <Notice
        tone="warning"
        icon="sync-problem"
        title={t("dashboard.connection.lost")}
        detail={t("dashboard.connection.retrying", { age })}
      />
    );
  }
  if (state.status !== "disconnected") {
    return (
      <Notice
        tone="water"
        icon="bluetooth-searching"
        title={t("dashboard.connection.searching")}
        detail={detail}
      />
    );
  }
  if (state.blocker === null) {
    const title = t(receivedAtMs === null ? "dashboard.connection.notFound" : "dashboard.connection.lost");
    return (
      <Notice
        tone="warning"
        icon="sync-problem"
        title={title}
        detail={detail}
        action={{ label: t("dashboard.connection.reconnect"), onPress: connection.reconnect }}
      />
    );
  }

  const action = {
    permissionDenied: { label: t("dashboard.connection.settings"), onPress: links.openAppSettings },
    notPaired: {
      label: t("dashboard.connection.pairAgain"),
      onPress: () => navigation.navigate("PairModule", { productId }),
    },
    poweredOff: undefined,
    unsupported: undefined,
  }[state.blocker];
  return (
    <Notice
      tone="warning"
      icon="bluetooth-disabled"
      {...t(`dashboard.connection.${state.blocker}`, { returnObjects: true })}
      action={action}
    />
  );
}
