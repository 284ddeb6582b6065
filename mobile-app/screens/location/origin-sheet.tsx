import type { ReactElement, ReactNode } from "react";
import { ListGroup, ListRow } from "@/design-system";
import { t } from "@/i18n";
import type { Origin, OriginState } from "@/screens/location/use-origin";
import { PlaceSearchSheet } from "@/screens/places/place-search-sheet";

interface OriginSheetProps {
  state: OriginState;
  /** Null chooses the phone's position. */
  onChoose(origin: Origin | null): void;
  onClose(): void;
  children?: ReactNode;
}

/** The choice between the phone's position and a typed place. */
export function OriginSheet({ state, onChoose, onClose, children }: OriginSheetProps): ReactElement {
  const { positionProblem, requestPosition } = state;

  function choosePosition(): void {
    onChoose(null);
    onClose();
    requestPosition();
  }

  return (
    <PlaceSearchSheet onSelect={onChoose} onClose={onClose}>
      <ListGroup>
        <ListRow
          title={t("places.usePosition")}
          subtitle={positionProblem ? t(`places.problems.${positionProblem}.hint`) : undefined}
          icon="near-me"
          tone="water"
          onPress={choosePosition}
        />
      </ListGroup>
      {children}
    </PlaceSearchSheet>
  );
}
