import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX, line } from "d3-shape";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Path, Text } from "react-native-svg";
import { useFormatter } from "@/components/common/formatter-context";
import { LegendItem } from "@/components/outings/legend-item";
import type { RangePoint } from "@/components/outings/range-curve";
import { AppText, FONTS, SPACE, useColors, useWidth } from "@/design-system";
import { t } from "@/i18n";

const HEIGHT = 164;
const PLOT_MARGIN = { top: 8, right: 12, bottom: 22, left: 32 };

interface RangeChartProps {
  tableCurve: readonly RangePoint[];
  /** Null until the boat has a fit. */
  boatCurve: readonly RangePoint[] | null;
}

/** Range against speed, for the boat beside the model table. */
export function RangeChart({ tableCurve, boatCurve }: RangeChartProps): ReactElement {
  const colors = useColors();
  const { convertFromKm, distanceUnit, speedUnit } = useFormatter();
  const [width = 0, onLayout] = useWidth();
  const points = [...tableCurve, ...(boatCurve ?? [])];
  const speeds = points.map((point) => convertFromKm(point.speedKmh));
  const maxRange = Math.max(...points.map((point) => convertFromKm(point.rangeKm)));
  const plotRight = Math.max(PLOT_MARGIN.left, width - PLOT_MARGIN.right);
  const xScale = scaleLinear([Math.min(...speeds), Math.max(...speeds)], [PLOT_MARGIN.left, plotRight]);
  const yScale = scaleLinear([0, maxRange], [HEIGHT - PLOT_MARGIN.bottom, PLOT_MARGIN.top]).nice(4);
  const getX = (point: RangePoint): number => xScale(convertFromKm(point.speedKmh));
  const getY = (point: RangePoint): number => yScale(convertFromKm(point.rangeKm));
  const drawLine = line(getX, getY).curve(curveMonotoneX);
  const drawArea = area(getX, yScale(0), getY).curve(curveMonotoneX);
  const labelProps = { fontFamily: FONTS.mono, fontSize: 11, fill: colors.foregroundTertiary };
  const lineProps = { fill: "none", strokeLinecap: "round" } as const;

  return (
    <View style={styles.chart} onLayout={onLayout}>
      <AppText variant="rowTitle">{t("logbook.curve.chartLabel", { unit: distanceUnit })}</AppText>
      <View aria-hidden>
        <Svg width={width} height={HEIGHT}>
          {yScale.ticks(4).map((range) => (
            <G key={range} transform={`translate(0 ${yScale(range)})`}>
              <Line x1={PLOT_MARGIN.left} x2={plotRight} stroke={colors.divider} />
              <Text x={PLOT_MARGIN.left - SPACE.s} y={4} textAnchor="end" {...labelProps}>
                {range}
              </Text>
            </G>
          ))}
          {xScale.ticks(5).map((speed) => (
            <Text key={speed} x={xScale(speed)} y={HEIGHT - SPACE.xs} textAnchor="middle" {...labelProps}>
              {speed}
            </Text>
          ))}
          {boatCurve && <Path d={drawArea(boatCurve) ?? ""} fill={colors.energy.fill} fillOpacity={0.7} />}
          <Path
            d={drawLine(tableCurve) ?? ""}
            stroke={colors.foregroundTertiary}
            strokeWidth={2}
            strokeDasharray="2 6"
            {...lineProps}
          />
          {boatCurve && (
            <Path
              d={drawLine(boatCurve) ?? ""}
              stroke={colors.energy.accent}
              strokeWidth={3}
              {...lineProps}
            />
          )}
        </Svg>
        <AppText variant="caption" style={styles.axisTitle}>
          {t("logbook.curve.speedAxis", { unit: speedUnit })}
        </AppText>
      </View>
      <View style={styles.legend}>
        {boatCurve && (
          <LegendItem swatch="line" label={t("logbook.curve.boat")} color={colors.energy.accent} />
        )}
        <LegendItem swatch="dotted-line" label={t("logbook.curve.table")} color={colors.foregroundTertiary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.s },
  legend: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.margin },
  axisTitle: { marginLeft: PLOT_MARGIN.left, marginRight: PLOT_MARGIN.right, textAlign: "center" },
});
