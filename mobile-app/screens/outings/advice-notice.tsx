import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { buildAdviceViewModel } from "@/components/outings/advice-view-model";
import { useServices, useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { Notice } from "@/design-system";
import { t } from "@/i18n";

/** Replaces the space after each number with a non-breaking one, so that its unit stays on its line. */
function attachUnits(text: string | undefined): string | undefined {
  return text?.replace(/(\d) /g, "$1\u00a0");
}

/** The advice, or the request for the location permission without which there is none. */
export function AdviceNotice({ onPress }: { onPress?(): void }): ReactElement {
  const { links } = useServices();
  const { recording, location } = useStores();
  const formatter = useFormatter();
  const estimate = useFocusedStore(recording, (state) => state.estimate);
  const permission = useStore(location, (state) => state.permission);
  const isGpsOff = useStore(location, (state) => state.isUnavailable);

  if (permission === "granted" || estimate?.status === "one-way") {
    const advice = buildAdviceViewModel(estimate, isGpsOff, formatter);
    return <Notice {...advice} detail={attachUnits(advice.detail)} onPress={onPress} />;
  }
  return (
    <Notice
      tone="water"
      icon="location-off"
      title={t("returnAdvice.location.title")}
      detail={t(`returnAdvice.location.${permission}`)}
      action={
        permission === "denied"
          ? { label: t("tracking.settings"), onPress: links.openAppSettings }
          : { label: t("returnAdvice.location.allow"), onPress: location.requestPermission }
      }
    />
  );
}
