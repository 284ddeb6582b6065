import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { useFormatter } from "@/components/common/formatter-context";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import {
  ActionButton,
  Columns,
  ListGroup,
  ListRow,
  MetricCard,
  SectionLabel,
  useSnackbar,
} from "@/design-system";
import { getOutingDistanceKm } from "@/domain/outing/finish-outing";
import { t } from "@/i18n";
import { BackgroundTrackingSwitch } from "@/screens/outings/background-tracking-switch";

function OutingTotals(): ReactElement {
  const { formatDistance, formatEnergy } = useFormatter();
  const outing = useFocusedStore(useStores().recording, (state) => state.outing);
  return (
    <Columns>
      <MetricCard
        label={t("logbook.figures.distance")}
        {...formatDistance(outing && getOutingDistanceKm(outing))}
      />
      <MetricCard label={t("logbook.figures.energy")} {...formatEnergy(outing?.summary.energyKWh ?? null)} />
    </Columns>
  );
}

/** The totals so far and the owner's choices for the outing in progress. */
export function OutingControls({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const navigation = useNavigation();
  const { recording } = useStores();
  const formatter = useFormatter();
  const showMessage = useSnackbar();
  const isOneWay = useFocusedStore(recording, ({ outing }) => outing?.summary.returnPoint.kind === "one-way");
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  function endOuting(): void {
    recording.endOuting();
    showMessage(t("returnAdvice.outing.saved"));
    navigation.goBack();
  }

  return (
    <>
      <SectionLabel>
        {t("returnAdvice.outing.title", { time: formatter.formatTime(startedAtMs) })}
      </SectionLabel>
      <OutingTotals />
      <ListGroup>
        <ListRow
          icon="home"
          tone="energy"
          title={t(isOneWay ? "returnAdvice.returnPoint.choose" : "returnAdvice.returnPoint.change")}
          subtitle={t(
            isOneWay ? "returnAdvice.returnPoint.oneWayHint" : "returnAdvice.returnPoint.changeHint",
          )}
          onPress={() => navigation.navigate("ReturnPoint")}
        />
      </ListGroup>
      <BackgroundTrackingSwitch hasWarningSheet />
      <ActionButton
        variant="secondary"
        icon="flag"
        label={t("returnAdvice.outing.end")}
        onPress={() => setIsConfirmingEnd(true)}
      />
      {isConfirmingEnd && (
        <ConfirmationSheet
          title={t("returnAdvice.outing.endTitle")}
          message={t("returnAdvice.outing.endMessage")}
          confirmLabel={t("returnAdvice.outing.end")}
          onConfirm={endOuting}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}
