import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import { HISTORY_DURATION_MS, HISTORY_GAP_MS } from "@/domain/telemetry/history";

export interface ChartPoint {
  timeMs: number;
  value: number | null;
}

export interface ChartGeometry {
  linePath: string;
  areaPath: string;
  ticks: { value: number; y: number }[];
  getX(timeMs: number): number;
  getY(value: number): number;
  getTimeMs(x: number): number;
}

interface ChartFrame {
  width: number;
  height: number;
  endMs: number;
  /** The value axis reaches at least this value. */
  minTopValue: number;
}

/** Leaves room for the stroke and for the labels of the top and bottom ticks. */
const VERTICAL_PADDING = 8;

/** Inserts a null point wherever data is missing, which breaks the line there. */
function markGaps(points: readonly ChartPoint[]): ChartPoint[] {
  return points.flatMap((point, index) => {
    const hasGap = point.timeMs - (points[index - 1] ?? point).timeMs > HISTORY_GAP_MS;
    return hasGap ? [{ ...point, value: null }, point] : point;
  });
}

export function buildChartGeometry(
  points: readonly ChartPoint[],
  { width, height, endMs, minTopValue }: ChartFrame,
): ChartGeometry {
  const startMs = endMs - HISTORY_DURATION_MS;
  const visiblePoints = markGaps(points.filter(({ timeMs }) => timeMs >= startMs));
  const values = visiblePoints.map(({ value }) => value ?? 0);
  const xScale = scaleLinear([startMs, endMs], [0, width]).clamp(true);
  const yScale = scaleLinear(
    [Math.min(0, ...values), Math.max(minTopValue, ...values)],
    [height - VERTICAL_PADDING, VERTICAL_PADDING],
  ).nice(2);
  const getX = ({ timeMs }: ChartPoint): number => xScale(timeMs);
  const getY = ({ value }: ChartPoint): number => yScale(value ?? 0);
  const hasValue = ({ value }: ChartPoint): boolean => value !== null;
  return {
    linePath: line(getX, getY).defined(hasValue)(visiblePoints) ?? "",
    areaPath: area(getX, yScale(0), getY).defined(hasValue)(visiblePoints) ?? "",
    ticks: yScale.ticks(2).map((value) => ({ value, y: yScale(value) })),
    getX: xScale,
    getY: yScale,
    getTimeMs: xScale.invert,
  };
}

/** The point nearest to `timeMs`, unless that time lies in a gap. */
export function findNearestPoint<T extends { timeMs: number }>(
  points: readonly T[],
  timeMs: number,
): T | undefined {
  const getOffsetMs = (point: T): number => Math.abs(point.timeMs - timeMs);
  return points
    .filter((point) => getOffsetMs(point) <= HISTORY_GAP_MS / 2)
    .sort((a, b) => getOffsetMs(a) - getOffsetMs(b))[0];
}
