import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useFormatter } from "@/components/common/formatter-context";
import { AdviceNote } from "@/components/outings/advice-panel";
import { useServices, useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { t } from "@/i18n";
import { HelpSheet } from "@/screens/outings/help-sheet";
import { BatteryWarningSheet } from "@/screens/outings/tracking-consent";

function RampNote({ onGetHelp }: { onGetHelp(): void }): ReactElement {
  const { recording, pois } = useStores();
  const formatter = useFormatter();
  const lastPoint = useFocusedStore(recording, ({ track }) => track.points.at(-1));
  const nearest = useStore(
    pois,
    useShallow(() => lastPoint && pois.findNearestRamp(lastPoint)),
  );
  const text = nearest
    ? t("returnAdvice.notes.ramp", {
        name: nearest.ramp.name,
        distance: formatter.formatDistance(nearest.distanceKm).text,
      })
    : t("returnAdvice.notes.noRamp");
  return (
    <AdviceNote
      icon="anchor"
      text={text}
      action={{ label: t("returnAdvice.notes.help"), onPress: onGetHelp }}
    />
  );
}

/** What the owner must act on: a shortfall, an unconfirmed return point, or full storage. */
export function UrgentNotes(): ReactElement {
  const navigation = useNavigation();
  const { recording } = useStores();
  // The advice level outlasts a lost link, which an empty battery causes.
  const isShort = useFocusedStore(
    recording,
    ({ outing, estimate }) =>
      outing?.adviceMemory.level === "not-enough" && estimate?.status !== "low-at-return-point",
  );
  const returnPoint = useFocusedStore(recording, ({ outing }) => outing?.summary.returnPoint);
  const { hasSaveFailed } = useStore(recording.saveStatus);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      {isShort && <RampNote onGetHelp={() => setIsHelpOpen(true)} />}
      {returnPoint?.kind === "point" && returnPoint.needsConfirmation && (
        <AdviceNote
          icon="home"
          text={t("returnAdvice.notes.confirm")}
          action={{ label: t("returnAdvice.notes.check"), onPress: () => navigation.navigate("ReturnPoint") }}
        />
      )}
      {hasSaveFailed && <AdviceNote icon="sd-card-alert" text={t("returnAdvice.notes.notSaved")} />}
      {isHelpOpen && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}

function TrackingOffer(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AdviceNote
        icon="screen-lock-portrait"
        text={t("returnAdvice.notes.trackingOff")}
        action={{ label: t("returnAdvice.notes.turnOn"), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <BatteryWarningSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Says when warnings cannot reach a phone in a pocket. */
export function TrackingNote(): ReactElement | null {
  const { links } = useServices();
  const state = useStore(useStores().tracking);
  if (state.status !== "on") return <TrackingOffer />;
  if (state.canNotify) return null;
  return (
    <AdviceNote
      icon="notifications-off"
      text={t("returnAdvice.notes.notificationsOff")}
      action={{ label: t("tracking.settings"), onPress: links.openAppSettings }}
    />
  );
}
