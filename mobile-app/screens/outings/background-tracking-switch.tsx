import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { useStores } from "@/composition/app-context";
import { ListGroup, ListRow, RoundButton, SPACE, SwitchRow } from "@/design-system";
import { getRecordedLengthKm } from "@/domain/track/split-at-gaps";
import { t } from "@/i18n";
import {
  BatteryWarning,
  BatteryWarningSheet,
  TrackingProblemNotice,
} from "@/screens/outings/tracking-consent";
import { MIN_PHONE_BATTERY_PCT } from "@/stores/outings/tracking-store";

function RecordedTrackRow(): ReactElement {
  const { backgroundTrack } = useStores();
  const formatter = useFormatter();
  const points = useStore(backgroundTrack, (track) => track.points);
  const { hasSaveFailed } = useStore(backgroundTrack.saveStatus);
  return (
    <ListRow
      icon="timeline"
      title={t("tracking.track.title")}
      subtitle={
        hasSaveFailed
          ? t("tracking.track.notSaved")
          : formatter.formatDistance(getRecordedLengthKm(points)).text
      }
      control={
        <RoundButton
          icon="delete-outline"
          variant="tonal"
          label={t("tracking.track.clear")}
          onPress={backgroundTrack.clear}
        />
      }
    />
  );
}

interface BackgroundTrackingSwitchProps {
  /** For a switch on a screen. Inside a sheet the warning is inline, because iOS presents one modal at a time. */
  hasWarningSheet?: boolean;
}

/** A card of its own. */
export function BackgroundTrackingSwitch({
  hasWarningSheet = false,
}: BackgroundTrackingSwitchProps): ReactElement {
  const { tracking, backgroundTrack } = useStores();
  const isOn = useStore(tracking, ({ status }) => status === "on");
  const hasTrack = useStore(backgroundTrack, ({ points }) =>
    points.some((point, index) => index > 0 && !point.isAfterGap),
  );
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const closeWarning = (): void => setIsWarningOpen(false);
  const warning = hasWarningSheet ? (
    <BatteryWarningSheet onClose={closeWarning} />
  ) : (
    <BatteryWarning onConfirm={() => tracking.start().then(closeWarning)} onCancel={closeWarning} />
  );
  return (
    <View style={styles.stack}>
      <ListGroup>
        <SwitchRow
          icon="my-location"
          tone="water"
          title={t("tracking.title")}
          subtitle={
            isOn ? t("tracking.onHint", { minLevelPct: MIN_PHONE_BATTERY_PCT }) : t("tracking.offHint")
          }
          isOn={isOn}
          onChange={() => (isOn ? tracking.stop() : setIsWarningOpen(!isWarningOpen))}
        />
        {hasTrack && <RecordedTrackRow />}
      </ListGroup>
      {isWarningOpen ? warning : <TrackingProblemNotice />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.gap } });
