import { findOutboardModel } from "@leeway/contract/catalog";
import type { Outing } from "@leeway/contract/outings";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AlarmRow } from "@/components/alarms/alarm-row";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { describeError } from "@/components/common/describe-error";
import { useFormatter } from "@/components/common/formatter-context";
import { StackPage } from "@/components/common/page";
import { SyncStatusPill } from "@/components/common/sync-status-pill";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { LogbookIllustration } from "@/components/logbook/logbook-illustration";
import { buildComparisonNotice } from "@/components/logbook/logbook-view-model";
import { OutingFigures } from "@/components/logbook/outing-figures";
import { useServices, useStores } from "@/composition/app-context";
import { useSyncStatus } from "@/composition/use-sync-status";
import {
  ActionButton,
  AppText,
  EmptyState,
  ListGroup,
  Notice,
  RoundButton,
  SectionLabel,
  SPACE,
  useSnackbar,
} from "@/design-system";
import { exportTrackGpx, GPX_MIME_TYPE } from "@/domain/gpx/export-gpx";
import { getGpxFileName } from "@/domain/gpx/names";
import { getEnergyDifferencePct } from "@/domain/outing/logbook-figures";
import { decodeOutingTrack } from "@/domain/outing/outing-track";
import { t } from "@/i18n";
import { TrackMap } from "@/screens/logbook/track-map";

function EnergyComparison({ outing }: { outing: Outing }): ReactElement | null {
  const formatter = useFormatter();
  const curveOutings = useStore(useStores().boatCurves, (curves) => curves.get(outing.productId)?.outings);
  const table = findOutboardModel(outing.model)?.table;
  const differencePct = curveOutings && table ? getEnergyDifferencePct(outing, curveOutings, table) : null;
  return differencePct === null ? null : <Notice {...buildComparisonNotice(differencePct, formatter)} />;
}

function LogbookEntry({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { logbook, trips } = useStores();
  const { formatDate, formatTime } = useFormatter();
  const showMessage = useSnackbar();
  const syncStatus = useSyncStatus(logbook.getRecordPath(outing.id));
  const [openSheet, setOpenSheet] = useState<"save-trip" | "delete" | null>(null);
  const track = decodeOutingTrack(outing);
  const hasTrack = track.length > 1;
  const name = t("logbook.entry.name", { date: formatDate(outing.startedAt) });
  const closeSheet = (): void => setOpenSheet(null);

  function exportGpx(): void {
    const file = { name: getGpxFileName(name), mimeType: GPX_MIME_TYPE, text: exportTrackGpx(name, track) };
    sharing.shareFile(file).catch((error) => showMessage(describeError(error)));
  }

  function saveTrip(tripName: string): void {
    trips.savePath(tripName, track);
    showMessage(t("logbook.entry.tripSaved"));
  }

  function deleteOuting(): void {
    navigation.goBack();
    logbook.remove(outing.id);
  }

  return (
    <StackPage
      title={format(outing.startedAt, "EEE d MMM")}
      actions={
        hasTrack && <RoundButton icon="ios-share" label={t("logbook.entry.export")} onPress={exportGpx} />
      }
      footer={
        hasTrack && (
          <ActionButton
            variant="secondary"
            label={t("logbook.entry.saveTrip")}
            onPress={() => setOpenSheet("save-trip")}
          />
        )
      }
    >
      <TrackMap track={track} isRoundTrip={outing.isRoundTrip} />
      <OutingFigures outing={outing} />
      <EnergyComparison outing={outing} />
      {outing.alarms.length > 0 && (
        <>
          <SectionLabel>{t("logbook.entry.alarms")}</SectionLabel>
          <ListGroup>
            {outing.alarms.map(({ code, raisedAt }) => (
              <AlarmRow key={code} code={code} timeText={formatTime(raisedAt)} />
            ))}
          </ListGroup>
        </>
      )}
      <View style={styles.facts}>
        <AppText variant="caption" style={styles.factsText}>
          {`${outing.model} · ${formatDate(outing.startedAt)} · ${formatTime(outing.startedAt)}–${formatTime(outing.endedAt)}`}
        </AppText>
        <SyncStatusPill status={syncStatus} />
      </View>
      <ActionButton
        variant="plain"
        icon="delete-outline"
        label={t("logbook.entry.delete")}
        onPress={() => setOpenSheet("delete")}
      />
      {openSheet === "save-trip" && (
        <TextPromptSheet
          title={t("logbook.entry.saveTrip")}
          label={t("logbook.entry.tripName")}
          initialValue={name}
          onSubmit={saveTrip}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmationSheet
          isDestructive
          title={t("logbook.entry.deleteTitle")}
          message={t("logbook.entry.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={deleteOuting}
          onClose={closeSheet}
        />
      )}
    </StackPage>
  );
}

export function LogbookEntryScreen({ route }: StaticScreenProps<{ outingId: string }>): ReactElement {
  const navigation = useNavigation();
  const outing = useStore(useStores().logbook, (outings) => outings.get(route.params.outingId));
  if (outing) return <LogbookEntry outing={outing} />;
  return (
    <StackPage title={t("logbook.title")}>
      <EmptyState
        illustration={<LogbookIllustration />}
        title={t("logbook.entry.missingTitle")}
        message={t("logbook.entry.missingMessage")}
        action={{
          label: t("logbook.entry.missingAction"),
          onPress: () => navigation.navigate("Logbook", undefined, { pop: true }),
        }}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: "center", gap: SPACE.s, marginTop: SPACE.xs },
  factsText: { textAlign: "center" },
});
