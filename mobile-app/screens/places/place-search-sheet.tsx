import type { Place } from "@leeway/contract/places";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { DataCredit } from "@/components/common/data-credit";
import { Sheet } from "@/components/common/sheet";
import { PlaceRow } from "@/components/places/place-row";
import { useStores } from "@/composition/app-context";
import { FieldMessage, ListGroup, SearchField, SectionLabel, SPACE } from "@/design-system";
import { t } from "@/i18n";
import { PlaceResults } from "@/screens/places/place-results";

interface PlaceSearchSheetProps {
  /** The sheet then stores the place as `typedPlace` and calls `onClose`. */
  onSelect(place: Place): void;
  onClose(): void;
  /** Other choices, shown while the field is empty. Without them, the keyboard opens at once. */
  children?: ReactNode;
}

export function PlaceSearchSheet({ onSelect, onClose, children }: PlaceSearchSheetProps): ReactElement {
  const { typedPlace } = useStores();
  const lastPlace = useStore(typedPlace);
  const [text, setText] = useState("");
  const query = text.trim();

  function selectPlace(place: Place): void {
    onSelect(place);
    typedPlace.set(place);
    onClose();
  }

  return (
    <Sheet title={t("places.title")} onClose={onClose}>
      <SearchField
        label={t("places.searchLabel")}
        clearLabel={t("common.clearSearch")}
        value={text}
        onChangeText={setText}
        autoFocus={!children}
      />
      <View style={styles.results}>
        {query === "" ? (
          <>
            <FieldMessage hint={t("places.hint")} />
            {children}
            {lastPlace && (
              <>
                <SectionLabel>{t("places.lastUsed")}</SectionLabel>
                <ListGroup>
                  <PlaceRow place={lastPlace} icon="history" onPress={() => selectPlace(lastPlace)} />
                </ListGroup>
              </>
            )}
          </>
        ) : (
          <PlaceResults query={query} onSelect={selectPlace} />
        )}
      </View>
      <DataCredit text={t("places.credit")} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Three rows, so that the field does not move while results come and go.
  results: { minHeight: 194, gap: SPACE.gap },
});
