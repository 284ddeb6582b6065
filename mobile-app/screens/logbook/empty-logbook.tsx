import { useNavigation } from "@react-navigation/native";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { RequestErrorNotice } from "@/components/common/request-error-state";
import { LogbookIllustration } from "@/components/logbook/logbook-illustration";
import { useStores } from "@/composition/app-context";
import { EmptyState, Skeleton } from "@/design-system";
import { t } from "@/i18n";

/** On a new phone, the account's outings arrive with the first sync. */
function useFirstSync(): UseQueryResult<null> {
  const { session, sync, logbook } = useStores();
  const isSignedIn = useStore(session, ({ status }) => status === "signedIn");
  return useQuery({
    queryKey: ["logbook-sync"],
    enabled: isSignedIn,
    async queryFn() {
      await sync.synchronize();
      // A sync reports no failure, so this request tells an empty logbook from an unreachable server.
      if (logbook.getState().size === 0) await session.api.send({ method: "GET", path: "/outings" });
      return null;
    },
  });
}

export function EmptyLogbook(): ReactElement {
  const navigation = useNavigation();
  const isPaired = useStore(useStores().pairings, ({ activeOutboard }) => activeOutboard !== null);
  const { isLoading, error, refetch } = useFirstSync();
  if (isLoading) return <Skeleton label={t("common.loading")} cardHeight={170} />;

  const pairAction = {
    label: t("dashboard.connect.action"),
    onPress: () => navigation.navigate("PairModule"),
  };
  return (
    <>
      {error && <RequestErrorNotice error={error} detail={t("logbook.empty.notLoaded")} onRetry={refetch} />}
      <EmptyState
        illustration={<LogbookIllustration />}
        title={t(error ? "logbook.empty.localTitle" : "logbook.empty.title")}
        message={t(isPaired ? "logbook.empty.message" : "logbook.empty.unpairedMessage")}
        action={isPaired ? undefined : pairAction}
      />
    </>
  );
}
