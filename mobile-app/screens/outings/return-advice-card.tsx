import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { AdviceNote, AdvicePanel } from "@/components/outings/advice-panel";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { t } from "@/i18n";
import { TrackingNote, UrgentNotes } from "@/screens/outings/advice-notes";
import { AdviceNotice } from "@/screens/outings/advice-notice";
import { useOutingFeedback } from "@/screens/outings/use-outing-feedback";

export function ReturnAdviceCard(): ReactElement | null {
  const navigation = useNavigation();
  const { recording, connection, location } = useStores();
  const isConnected = useStore(connection, ({ status }) => status === "connected");
  const canLocate = useStore(location, ({ permission }) => permission === "granted");
  const isRecording = useFocusedStore(recording, ({ outing }) => outing !== null);
  const isLearning = useFocusedStore(
    recording,
    ({ estimate }) => estimate?.status === "ready" && estimate.figures.isLearning,
  );
  // The Dashboard is the first tab, so this card stays mounted under every other screen.
  useOutingFeedback();

  if (!isConnected && !isRecording) return null;
  return (
    <AdvicePanel>
      <AdviceNotice onPress={() => navigation.navigate("ReturnAdvice")} />
      <UrgentNotes />
      {isRecording && canLocate && <TrackingNote />}
      {isLearning && <AdviceNote icon="school" text={t("returnAdvice.notes.learning")} />}
    </AdvicePanel>
  );
}
