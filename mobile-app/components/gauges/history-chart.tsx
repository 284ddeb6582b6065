import type { ReactElement } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Text } from "react-native-svg";
import { buildChartGeometry, type ChartPoint, findNearestPoint } from "@/components/gauges/chart-geometry";
import { AppText, FONTS, MetricValue, SPACE, Surface, type Tone, useColors, useWidth } from "@/design-system";
import type { Quantity } from "@/domain/units/formatter";
import { t } from "@/i18n";

const PLOT_HEIGHT = 104;
const AXIS_WIDTH = 34;

interface HistoryChartProps {
  label: string;
  tone: Tone;
  /** Values are in the unit that the user sees. */
  points: readonly ChartPoint[];
  minTopValue: number;
  endMs: number;
  /** The time under the user's finger, which all charts share. */
  cursorMs: number | null;
  cursorText: string | null;
  /** The value at the cursor, or the live one. */
  readout: Quantity;
  onCursorChange(timeMs: number | null): void;
}

export function HistoryChart({
  label,
  tone,
  points,
  minTopValue,
  endMs,
  cursorMs,
  cursorText,
  readout,
  onCursorChange,
}: HistoryChartProps): ReactElement {
  const colors = useColors();
  const { fill, accent } = colors[tone];
  const [width = 0, onLayout] = useWidth();
  const plotWidth = Math.max(0, width - AXIS_WIDTH);
  const { linePath, areaPath, ticks, getX, getY, getTimeMs } = buildChartGeometry(points, {
    width: plotWidth,
    height: PLOT_HEIGHT,
    endMs,
    minTopValue,
  });
  const cursorValue = cursorMs === null ? null : (findNearestPoint(points, cursorMs)?.value ?? null);
  const moveCursor = (event: GestureResponderEvent): void =>
    onCursorChange(getTimeMs(event.nativeEvent.locationX));
  const clearCursor = (): void => onCursorChange(null);

  return (
    <Surface accessible aria-label={`${label}, ${readout.text}`} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {cursorText ? `${label} · ${cursorText}` : label}
        </AppText>
        <MetricValue value={readout.value} unit={readout.unit} />
      </View>
      <View
        testID="chart-plot"
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={moveCursor}
        onResponderMove={moveCursor}
        onResponderRelease={clearCursor}
        onResponderTerminate={clearCursor}
      >
        <Svg width={width} height={PLOT_HEIGHT} style={styles.plot}>
          {ticks.map(({ value, y }) => (
            <Line key={value} x2={plotWidth} y1={y} y2={y} stroke={colors.divider} />
          ))}
          {ticks.map(({ value, y }) => (
            <Text
              key={value}
              x={width}
              y={y + 4}
              textAnchor="end"
              fontFamily={FONTS.mono}
              fontSize={11}
              fill={colors.foregroundTertiary}
            >
              {value}
            </Text>
          ))}
          <Path d={areaPath} fill={fill} fillOpacity={0.7} />
          <Path
            d={linePath}
            fill="none"
            stroke={accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {cursorMs !== null && (
            <Line x1={getX(cursorMs)} x2={getX(cursorMs)} y2={PLOT_HEIGHT} stroke={colors.foreground} />
          )}
          {cursorMs !== null && cursorValue !== null && (
            <Circle
              cx={getX(cursorMs)}
              cy={getY(cursorValue)}
              r={5}
              fill={accent}
              stroke={colors.card}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      <View style={styles.timeAxis}>
        <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.axisEdge}>
          {t("gauges.axisStart")}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.2}>
          {t("gauges.axisMiddle")}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.2} style={[styles.axisEdge, styles.axisEnd]}>
          {t("gauges.axisEnd")}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  plot: { pointerEvents: "none" },
  timeAxis: { flexDirection: "row", marginRight: AXIS_WIDTH },
  axisEdge: { flex: 1 },
  axisEnd: { textAlign: "right" },
});
