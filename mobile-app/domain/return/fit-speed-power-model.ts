import type { ModelTableRow } from "@leeway/contract/catalog";
import type { Outing, SpeedPowerBin } from "@leeway/contract/outings";
import { sumBy } from "@/domain/statistics";
import { type CoursePair, findCoursePairs, getCourseMean, getPairedMean } from "./course-pairs";
import { predictSpeedKmh, type SpeedPowerModel } from "./speed-power-model";

/** Older outings drop out, so that the curve follows fouling and a changed boat. */
const MAX_OUTING_COUNT = 12;
const MIN_PAIRED_DURATION_S = 480;
/** From -0.15 to 0.15; within that range, speed still rises with power for every model table. */
const EXPONENT_OFFSETS = Array.from({ length: 31 }, (_, index) => (index - 15) / 100);
/** Keeps the table's shape when all outings ran at one power. Unit: (km/h)² per unit of offset². */
const SHAPE_PENALTY = 0.5;

/** One least-squares equation, `measuredKmh = scale × predictedKmh`. */
interface Equation {
  measuredKmh: number;
  predictedKmh: number;
  durationS: number;
}

const getSpeedKmh = (bin: SpeedPowerBin): number => bin.speedKmh;

/** Drift cancels in the mean of opposite courses, and in the differences within one course. */
function buildEquations(pair: CoursePair, model: SpeedPowerModel): Equation[] {
  const predictKmh = (bin: SpeedPowerBin): number => predictSpeedKmh(model, bin.powerKW);
  const differences = pair.courses.flatMap((bins) => {
    const [meanMeasuredKmh, meanPredictedKmh] = [
      getCourseMean(bins, getSpeedKmh),
      getCourseMean(bins, predictKmh),
    ];
    return bins.map((bin) => ({
      measuredKmh: bin.speedKmh - meanMeasuredKmh,
      predictedKmh: predictKmh(bin) - meanPredictedKmh,
      durationS: bin.durationS,
    }));
  });
  const mean = {
    measuredKmh: getPairedMean([pair], getSpeedKmh),
    predictedKmh: getPairedMean([pair], predictKmh),
    durationS: pair.durationS,
  };
  return [mean, ...differences];
}

function fitScale(
  pairs: readonly CoursePair[],
  unscaled: SpeedPowerModel,
): { model: SpeedPowerModel; cost: number } {
  const equations = pairs.flatMap((pair) => buildEquations(pair, unscaled));
  const sumWeighted = (getValue: (equation: Equation) => number): number =>
    sumBy(equations, (equation) => equation.durationS * getValue(equation));
  const scale =
    sumWeighted((equation) => equation.measuredKmh * equation.predictedKmh) /
    sumWeighted((equation) => equation.predictedKmh ** 2);
  const meanSquaredError =
    sumWeighted((equation) => (equation.measuredKmh - scale * equation.predictedKmh) ** 2) /
    sumWeighted(() => 1);
  return {
    model: { ...unscaled, scale },
    cost: meanSquaredError + SHAPE_PENALTY * unscaled.exponentOffset ** 2,
  };
}

/** The outings that count for a product's curve. */
export function selectCurveOutings(
  outings: readonly Outing[],
  { id, curveResetAt }: { id: string; curveResetAt: string | null },
): Outing[] {
  const resetAtMs = curveResetAt ? Date.parse(curveResetAt) : 0;
  return outings.filter((outing) => outing.productId === id && Date.parse(outing.startedAt) >= resetAtMs);
}

/** Fits one outboard's `outings`, in any order. Null until they hold 8 minutes on opposite courses. */
export function fitSpeedPowerModel(
  outings: readonly Outing[],
  table: readonly ModelTableRow[],
): SpeedPowerModel | null {
  const newestFirst = [...outings].sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1));
  const pairsByOuting: CoursePair[][] = [];
  for (const outing of newestFirst) {
    const outingPairs = findCoursePairs(outing);
    if (outingPairs.length > 0) pairsByOuting.push(outingPairs);
    if (pairsByOuting.length === MAX_OUTING_COUNT) break;
  }
  const pairs = pairsByOuting.flat();
  if (sumBy(pairs, (pair) => pair.durationS) < MIN_PAIRED_DURATION_S) return null;

  const referencePowerKW = getPairedMean(pairs, (bin) => bin.powerKW);
  const outingCount = pairsByOuting.length;
  const { model } = EXPONENT_OFFSETS.map((exponentOffset) =>
    fitScale(pairs, { table, scale: 1, exponentOffset, referencePowerKW, outingCount }),
  ).reduce((best, fit) => (fit.cost < best.cost ? fit : best));
  return model.scale > 0 ? model : null;
}
