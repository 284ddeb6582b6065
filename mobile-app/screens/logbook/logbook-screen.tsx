import type { Outing } from "@leeway/contract/outings";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { GroupedList } from "@/components/common/grouped-list";
import { StackPage } from "@/components/common/page";
import { buildMonthSections } from "@/components/logbook/logbook-view-model";
import { OutingRow } from "@/components/logbook/outing-row";
import { SeasonCard } from "@/components/logbook/season-card";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { useSyncStatus } from "@/composition/use-sync-status";
import { Notice } from "@/design-system";
import { getSeasonTotals } from "@/domain/outing/logbook-figures";
import { t } from "@/i18n";
import { EmptyLogbook } from "@/screens/logbook/empty-logbook";

function LogbookNotices(): ReactElement {
  const navigation = useNavigation();
  const { recording, logbook } = useStores();
  const formatter = useFormatter();
  const startedAtMs = useFocusedStore(recording, ({ outing }) => outing?.summary.startedAtMs);
  const overflowCount = useStore(logbook.overflow, (outings) => outings.size);
  return (
    <>
      {overflowCount > 0 && (
        <Notice
          tone="warning"
          icon="inventory-2"
          title={t("logbook.full.title")}
          detail={t("logbook.full.detail", { count: overflowCount })}
        />
      )}
      {startedAtMs !== undefined && (
        <Notice
          tone="energy"
          icon="radio-button-checked"
          title={t("logbook.recording.title")}
          detail={t("logbook.recording.detail", { time: formatter.formatTime(startedAtMs) })}
          onPress={() => navigation.navigate("ReturnAdvice")}
        />
      )}
    </>
  );
}

function LogbookRow({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus(useStores().logbook.getRecordPath(outing.id));
  return (
    <OutingRow
      outing={outing}
      syncStatus={syncStatus}
      onPress={() => navigation.navigate("LogbookEntry", { outingId: outing.id })}
    />
  );
}

export function LogbookScreen(): ReactElement {
  const outingsById = useStore(useStores().logbook);
  const [chosenYear, setChosenYear] = useState<number>();
  const outings = [...outingsById.values()];
  const seasons = getSeasonTotals(outings);
  const seasonIndex = Math.max(
    0,
    seasons.findIndex(({ year }) => year === chosenYear),
  );
  const season = seasons[seasonIndex];
  if (!season) {
    return (
      <StackPage title={t("logbook.title")}>
        <LogbookNotices />
        <EmptyLogbook />
      </StackPage>
    );
  }

  const header = (
    <>
      <LogbookNotices />
      <SeasonCard
        season={season}
        earlierYear={seasons[seasonIndex + 1]?.year}
        laterYear={seasons[seasonIndex - 1]?.year}
        onYearChange={setChosenYear}
      />
    </>
  );
  return (
    <StackPage title={t("logbook.title")} isScrollable={false}>
      <GroupedList
        header={header}
        sections={buildMonthSections(outings, season.year)}
        getKey={(outing) => outing.id}
        renderRow={(outing) => <LogbookRow outing={outing} />}
      />
    </StackPage>
  );
}
