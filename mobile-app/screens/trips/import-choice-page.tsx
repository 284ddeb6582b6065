import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { describeError } from "@/components/common/describe-error";
import { GroupedList } from "@/components/common/grouped-list";
import { StackPage } from "@/components/common/page";
import { ImportedTripRow } from "@/components/trips/imported-trip-row";
import { useStores } from "@/composition/app-context";
import { ActionButton, Notice, useSnackbar } from "@/design-system";
import type { ImportedTrip } from "@/domain/gpx/import-gpx";
import { t } from "@/i18n";

export function ImportChoicePage({ candidates }: { candidates: ImportedTrip[] }): ReactElement {
  const navigation = useNavigation();
  const { trips } = useStores();
  const showMessage = useSnackbar();
  const [chosenTrips, setChosenTrips] = useState(candidates.length === 1 ? candidates : []);
  const [error, setError] = useState<string | null>(null);
  const count = chosenTrips.length;

  function toggleTrip(trip: ImportedTrip): void {
    setError(null);
    setChosenTrips(
      chosenTrips.includes(trip) ? chosenTrips.filter((other) => other !== trip) : [...chosenTrips, trip],
    );
  }

  function saveTrips(): void {
    try {
      trips.savePaths(chosenTrips);
      showMessage(t("trips.import.done", { count }));
      navigation.goBack();
    } catch (cause) {
      setError(describeError(cause));
    }
  }

  const footer = (
    <>
      {error && <Notice tone="danger" icon="error-outline" title={error} />}
      <ActionButton
        label={t("trips.import.submit", { count })}
        isDisabled={count === 0}
        onPress={saveTrips}
      />
    </>
  );

  return (
    <StackPage title={t("trips.import.title")} isScrollable={false} footer={footer}>
      <GroupedList
        sections={[{ title: t("trips.import.chooseTrips"), items: [...candidates.entries()] }]}
        getKey={([index]) => String(index)}
        renderRow={([, trip]) => (
          <ImportedTripRow
            trip={trip}
            isChecked={chosenTrips.includes(trip)}
            onToggle={() => toggleTrip(trip)}
          />
        )}
      />
    </StackPage>
  );
}
