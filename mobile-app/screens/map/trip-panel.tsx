import BottomSheet, { BottomSheetFlatList, type BottomSheetFlatListMethods } from "@gorhom/bottom-sheet";
import type { Coordinate } from "@leeway/contract/fields";
import { type ReactElement, useRef, useState } from "react";
import { type ListRenderItemInfo, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { WaypointRow } from "@/components/trips/waypoint-row";
import { useStores } from "@/composition/app-context";
import { AppText, RADIUS, SPACE, type ThemeColors, useThemedStyles } from "@/design-system";
import { getDestination } from "@/domain/geo/geodesy";
import { getLegs } from "@/domain/trips/legs";
import { deleteWaypoint, moveWaypoint, type PlanWaypoint, reorderWaypoint } from "@/domain/trips/trip-plan";
import { t } from "@/i18n";
import { PlanActions } from "@/screens/map/plan-actions";
import { PlanPrompt } from "@/screens/map/plan-prompt";
import { PlanningSettings } from "@/screens/map/planning-settings";
import { TripSummary } from "@/screens/map/trip-summary";

const HANDLE_HEIGHT = 14;
const NUDGE_DISTANCE_KM = 0.1;

interface TripPanelProps {
  collapsedHeight: number;
  topInset: number;
  /** Reports the height at which the collapsed panel would show its whole summary. */
  onSummaryLayout(height: number): void;
  onAddAtCenter(): void;
  onShowWaypoint(coordinate: Coordinate): void;
}

export function TripPanel({
  collapsedHeight,
  topInset,
  onSummaryLayout,
  onAddAtCenter,
  onShowWaypoint,
}: TripPanelProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { planner } = useStores();
  const waypoints = useStore(planner, ({ plan }) => plan.waypoints);
  const legs = getLegs(waypoints);
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = { isExpanded, onToggle: () => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1) };

  function handleSnap(index: number): void {
    setIsExpanded(index === 1);
    // The collapsed panel shows the top of the list, which is the summary.
    if (index === 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderWaypoint({ item, index }: ListRenderItemInfo<PlanWaypoint>): ReactElement {
    return (
      <WaypointRow
        index={index}
        leg={legs[index - 1]}
        isLast={index === waypoints.length - 1}
        onPress={() => {
          sheetRef.current?.collapse();
          onShowWaypoint(item);
        }}
        onReorder={(toIndex) => planner.editPlan((plan) => reorderWaypoint(plan, index, toIndex))}
        onNudge={(bearingDeg) =>
          planner.editPlan((plan) =>
            moveWaypoint(plan, item.key, getDestination(item, NUDGE_DISTANCE_KM, bearingDeg)),
          )
        }
        onDelete={() => planner.editPlan((plan) => deleteWaypoint(plan, item.key))}
      />
    );
  }

  const header = (
    <>
      <View
        style={styles.section}
        onLayout={({ nativeEvent }) => onSummaryLayout(HANDLE_HEIGHT + nativeEvent.layout.height)}
      >
        {legs.length > 0 ? (
          <TripSummary {...toggle} />
        ) : (
          <PlanPrompt {...toggle} onAddAtCenter={onAddAtCenter} />
        )}
      </View>
      <View style={[styles.section, styles.details]}>
        <AppText variant="label" role="heading">
          {t("trips.settings.title")}
        </AppText>
        <PlanningSettings />
      </View>
      {legs.length > 0 && (
        <View style={[styles.section, styles.details]}>
          <AppText variant="label" role="heading">
            {t("trips.panel.waypoints")}
          </AppText>
          <PlanActions onAddAtCenter={onAddAtCenter} />
        </View>
      )}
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
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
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
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    background: {
      borderRadius: 0,
      borderTopLeftRadius: RADIUS.mainCard,
      borderTopRightRadius: RADIUS.mainCard,
      backgroundColor: colors.card,
      boxShadow: `0 -1px 0 ${colors.divider}, 0 -6px 20px #0000001F`,
    },
    handle: { height: HANDLE_HEIGHT, justifyContent: "flex-end", padding: 0 },
    handleIndicator: { width: 40, height: 5, backgroundColor: colors.divider },
    content: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.margin },
    section: { gap: SPACE.gap, paddingBottom: SPACE.m },
    details: { paddingTop: SPACE.gap },
  });
