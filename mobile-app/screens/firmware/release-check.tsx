import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { describeInstant } from "@/components/common/describe-instant";
import { useFormatter } from "@/components/common/formatter-context";
import { RequestErrorNotice, RequestErrorState } from "@/components/common/request-error-state";
import { useNow } from "@/components/common/use-now";
import { FirmwareIllustration } from "@/components/firmware/firmware-illustration";
import { useStores } from "@/composition/app-context";
import { EmptyState, Notice, Skeleton } from "@/design-system";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { t } from "@/i18n";

/** Checks for releases, and shows every outcome other than an available update. */
export function ReleaseCheck({
  model,
  isUpToDate,
}: {
  model: string;
  isUpToDate: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const { session, firmwareReleases } = useStores();
  const formatter = useFormatter();
  const nowMs = useNow(MS_PER_MINUTE);
  const isSignedIn = useStore(session, ({ status }) => status === "signedIn");
  const checkedAtMs = useStore(firmwareReleases, (lists) => lists.get(model)?.checkedAtMs);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ["firmware-releases", model],
    queryFn: () => firmwareReleases.refresh(model),
    enabled: isSignedIn,
    staleTime: 0,
  });
  const checkAgain = (): void => void refetch();

  if (!isSignedIn) {
    return (
      <Notice
        tone="warning"
        icon="lock"
        {...t("firmware.check.expired", { returnObjects: true })}
        action={{
          label: t("common.signIn"),
          variant: "secondary",
          onPress: () => navigation.navigate("SignIn"),
        }}
      />
    );
  }
  if (checkedAtMs === undefined) {
    if (error) return <RequestErrorState error={error} onRetry={checkAgain} />;
    return <Skeleton label={t("firmware.check.loading")} cardHeight={220} rowCount={0} />;
  }
  const lastChecked = t("firmware.check.lastChecked", {
    instant: describeInstant(formatter, checkedAtMs, nowMs),
  });
  if (error) return <RequestErrorNotice error={error} detail={lastChecked} onRetry={checkAgain} />;
  if (!isUpToDate) return null;
  return (
    <EmptyState
      illustration={<FirmwareIllustration variant="upToDate" />}
      title={t("firmware.upToDate.title")}
      message={`${t("firmware.upToDate.message", { model })}\n${lastChecked}`}
      action={{
        label: t("firmware.check.again"),
        variant: "tonal",
        icon: "refresh",
        isBusy: isFetching,
        onPress: checkAgain,
      }}
    />
  );
}
