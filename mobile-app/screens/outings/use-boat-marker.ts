import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { useColors } from "@/design-system";
import type { OwnPosition } from "@/domain/ports/map-view";
import { t } from "@/i18n";

/** The recorder's latest position, for a map. */
export function useBoatMarker(): OwnPosition | null {
  const colors = useColors();
  const position = useFocusedStore(useStores().recording, ({ track }) => track.latest);
  return (
    position && {
      coordinate: position,
      headingDeg: position.courseDeg,
      color: colors.water.accent,
      accessibilityLabel: t("returnAdvice.ownPosition"),
    }
  );
}
