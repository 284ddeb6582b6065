import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { StackPage } from "@/components/common/page";
import { AdvicePanel } from "@/components/outings/advice-panel";
import { EnergyBudget } from "@/components/outings/energy-budget";
import { buildReasons } from "@/components/outings/reasons-view-model";
import { ReturnIllustration } from "@/components/outings/return-illustration";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { useKeepAwake } from "@/composition/use-keep-awake";
import { AppText, EmptyState, ListGroup, ListRow, SectionLabel, SPACE } from "@/design-system";
import type { RecorderState } from "@/domain/outing/recorder-state";
import type { ReturnFigures } from "@/domain/return/return-estimate";
import { t } from "@/i18n";
import { UrgentNotes } from "@/screens/outings/advice-notes";
import { AdviceNotice } from "@/screens/outings/advice-notice";
import { BackgroundTrackingSwitch } from "@/screens/outings/background-tracking-switch";
import { MapCard } from "@/screens/outings/map-card";
import { OutingControls } from "@/screens/outings/outing-controls";
import { useBoatMarker } from "@/screens/outings/use-boat-marker";
import { useOutingCamera } from "@/screens/outings/use-outing-camera";
import { useOutingOverlay } from "@/screens/outings/use-outing-overlay";

function selectFigures({ estimate }: RecorderState): ReturnFigures | null {
  return estimate && "figures" in estimate ? estimate.figures : null;
}

function OutingMap(): ReactElement | null {
  const overlay = useOutingOverlay();
  const camera = useOutingCamera();
  const ownPosition = useBoatMarker();
  return (
    camera && (
      <MapCard
        {...overlay}
        camera={camera}
        ownPosition={ownPosition}
        isInteractive={false}
        style={styles.map}
      />
    )
  );
}

function Reasons({ figures }: { figures: ReturnFigures }): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      <SectionLabel>{t("returnAdvice.reasons.title")}</SectionLabel>
      <ListGroup>
        {buildReasons(figures, formatter).map(({ icon, title, detail }) => (
          <ListRow key={icon} icon={icon} title={title} subtitle={detail} />
        ))}
      </ListGroup>
      <AppText variant="secondary" style={styles.disclaimer}>
        {t("dashboard.disclaimer")}
      </AppText>
    </>
  );
}

export function ReturnAdviceScreen(): ReactElement {
  const { recording } = useStores();
  const startedAtMs = useFocusedStore(recording, ({ outing }) => outing?.summary.startedAtMs);
  const figures = useFocusedStore(recording, selectFigures);
  useKeepAwake(figures !== null);

  if (startedAtMs === undefined) {
    return (
      <StackPage title={t("returnAdvice.title")}>
        <EmptyState
          illustration={<ReturnIllustration />}
          {...t("returnAdvice.introduction", { returnObjects: true })}
        />
        <BackgroundTrackingSwitch hasWarningSheet />
      </StackPage>
    );
  }
  return (
    <StackPage title={t("returnAdvice.title")}>
      <AdvicePanel>
        <AdviceNotice />
        <UrgentNotes />
      </AdvicePanel>
      {figures && <EnergyBudget {...figures} />}
      <OutingMap />
      {figures && <Reasons figures={figures} />}
      <OutingControls startedAtMs={startedAtMs} />
    </StackPage>
  );
}

const styles = StyleSheet.create({ map: { height: 200 }, disclaimer: { marginHorizontal: SPACE.xs } });
