import type { Coordinate } from "@leeway/contract/fields";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { StackPage } from "@/components/common/page";
import { buildReturnPointMarker } from "@/components/outings/outing-overlay";
import { ReturnIllustration } from "@/components/outings/return-illustration";
import { buildTrackLines } from "@/components/outings/track-lines";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { ActionButton, AppText, EmptyState, playLightHaptic, SPACE, useColors } from "@/design-system";
import type { CameraRequest } from "@/domain/ports/map-view";
import { t } from "@/i18n";
import { MapCard } from "@/screens/outings/map-card";
import { useBoatMarker } from "@/screens/outings/use-boat-marker";
import { useOutingCamera } from "@/screens/outings/use-outing-camera";

interface PickerMapProps {
  initialCamera: CameraRequest;
  coordinate: Coordinate;
  onChange(coordinate: Coordinate): void;
}

function PickerMap({ initialCamera, coordinate, onChange }: PickerMapProps): ReactElement {
  const colors = useColors();
  const [camera] = useState(initialCamera);
  const ownPosition = useBoatMarker();
  const points = useFocusedStore(useStores().recording, ({ track }) => track.points);
  return (
    <MapCard
      style={styles.map}
      camera={camera}
      ownPosition={ownPosition}
      lines={buildTrackLines("track", points, colors.water.accent)}
      markers={[buildReturnPointMarker(coordinate, colors.primary)]}
      onPress={onChange}
      onLongPress={onChange}
      onMarkerDragEnd={(_markerId, dragged) => onChange(dragged)}
    />
  );
}

/** Confirms or moves the return point, or makes the outing one-way. */
export function ReturnPointScreen(): ReactElement {
  const navigation = useNavigation();
  const { recording } = useStores();
  const colors = useColors();
  const camera = useOutingCamera();
  const returnPoint = useFocusedStore(recording, ({ outing }) => outing?.summary.returnPoint);
  const start = useFocusedStore(recording, ({ track }) => track.points[0]);
  const [draft, setDraft] = useState<Coordinate | null>(null);
  const current = returnPoint?.kind === "point" ? returnPoint : null;
  const coordinate = draft ?? current?.coordinate ?? start;

  function applyChoice(apply: () => void): void {
    playLightHaptic();
    apply();
    navigation.goBack();
  }

  const oneWayButton = (
    <ActionButton
      variant="secondary"
      label={t("returnAdvice.returnPoint.oneWay")}
      onPress={() => applyChoice(recording.setOneWay)}
    />
  );
  if (!returnPoint || !camera || !coordinate) {
    const text = t(returnPoint ? "returnAdvice.returnPoint.noPosition" : "returnAdvice.introduction", {
      returnObjects: true,
    });
    return (
      <StackPage title={t("returnAdvice.returnPoint.title")} footer={returnPoint && oneWayButton}>
        <EmptyState illustration={<ReturnIllustration />} {...text} />
      </StackPage>
    );
  }

  const footer = (
    <>
      <ActionButton
        icon="home"
        label={t("returnAdvice.returnPoint.confirm")}
        onPress={() => applyChoice(() => recording.setReturnPoint(coordinate))}
      />
      {oneWayButton}
    </>
  );
  return (
    <StackPage title={t("returnAdvice.returnPoint.title")} isScrollable={false} footer={footer}>
      <View style={styles.content}>
        <PickerMap initialCamera={camera} coordinate={coordinate} onChange={setDraft} />
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={1.4}
          color={colors.foregroundSecondary}
          style={styles.hint}
        >
          {t(
            current?.needsConfirmation
              ? "returnAdvice.returnPoint.confirmHint"
              : "returnAdvice.returnPoint.hint",
          )}
        </AppText>
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACE.gap, paddingHorizontal: SPACE.margin },
  map: { flex: 1 },
  hint: { marginHorizontal: SPACE.xs },
});
