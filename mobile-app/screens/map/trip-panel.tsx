import BottomSheet, { BottomSheetFlatList, type BottomSheetFlatListMethods } from "@gorhom/bottom-sheet";
import type { Coordinate } from "@leeway/contract/fields";
import { type ReactElement, useRef, useState } from "react";
import { type ListRenderItemInfo, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { PANEL_HANDLE_HEIGHT, PanelBackground, PanelHandle } from "@/components/trips/panel-chrome";
import { useStores } from "@/composition/app-context";
import { AppText, SPACE } from "@/design-system";
import type { PlanWaypoint } from "@/domain/trips/trip-plan";
import { t } from "@/i18n";
import { PlanActions } from "@/screens/map/plan-actions";
import { PlanPrompt } from "@/screens/map/plan-prompt";
import { PlanningSettings } from "@/screens/map/planning-settings";
import { TripSummary } from "@/screens/map/trip-summary";
import { useAndroidBackButton } from "@/screens/map/use-android-back-button";
import { WaypointListItem } from "@/screens/map/waypoint-list-item";

interface TripPanelProps {
  collapsedHeight: number;
  topInset: number;
  /** The height of the action bar that covers the bottom of the panel. */
  bottomInset: number;
  /** Reports the height from the top of the panel to the end of its summary. */
  onSummaryLayout(height: number): void;
  onAddAtCenter(): void;
  onListPois(): void;
  onShowWaypoint(coordinate: Coordinate): void;
}

export function TripPanel({
  collapsedHeight,
  topInset,
  bottomInset,
  onSummaryLayout,
  onAddAtCenter,
  onListPois,
  onShowWaypoint,
}: TripPanelProps): ReactElement {
  const { planner } = useStores();
  const waypoints = useStore(planner, ({ plan }) => plan.waypoints);
  const hasLeg = waypoints.length > 1;
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = { isExpanded, onToggle: () => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1) };
  useAndroidBackButton(isExpanded, toggle.onToggle);

  function handleSnap(index: number): void {
    setIsExpanded(index === 1);
    // The collapsed panel shows the top of the list, which is the summary.
    if (index === 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function showWaypoint(waypoint: PlanWaypoint): void {
    sheetRef.current?.collapse();
    onShowWaypoint(waypoint);
  }

  function renderWaypoint({ item, index }: ListRenderItemInfo<PlanWaypoint>): ReactElement {
    return (
      <WaypointListItem
        waypoint={item}
        previousWaypoint={waypoints[index - 1]}
        index={index}
        isLast={index === waypoints.length - 1}
        onPress={showWaypoint}
      />
    );
  }

  const header = (
    <>
      <View
        style={[styles.section, hasLeg && styles.aboveActionBar]}
        onLayout={({ nativeEvent }) => onSummaryLayout(PANEL_HANDLE_HEIGHT + nativeEvent.layout.height)}
      >
        {hasLeg ? <TripSummary {...toggle} /> : <PlanPrompt {...toggle} onAddAtCenter={onAddAtCenter} />}
      </View>
      <View style={[styles.section, styles.details]}>
        <AppText variant="label" role="heading">
          {t("trips.settings.title")}
        </AppText>
        <PlanningSettings />
        <AppText variant="secondary">{t("trips.settings.disclaimer")}</AppText>
      </View>
      <View style={[styles.section, styles.details]}>
        <AppText variant="label" role="heading">
          {t("trips.panel.waypoints")}
        </AppText>
        <PlanActions hasLeg={hasLeg} onAddAtCenter={onAddAtCenter} onListPois={onListPois} />
      </View>
    </>
  );

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={[collapsedHeight, "100%"]}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={PanelBackground}
      handleComponent={PanelHandle}
      onChange={handleSnap}
    >
      <BottomSheetFlatList
        ref={listRef}
        data={waypoints}
        keyExtractor={({ key }: PlanWaypoint) => key}
        renderItem={renderWaypoint}
        ListHeaderComponent={header}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACE.margin, paddingBottom: bottomInset + SPACE.margin }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.gap, paddingBottom: SPACE.m },
  aboveActionBar: { paddingBottom: SPACE.xs },
  details: { paddingTop: SPACE.m },
});
