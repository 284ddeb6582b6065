export const KM_PER_MILE = 1.609344;
export const KM_PER_NAUTICAL_MILE = 1.852;
export const KMH_PER_KNOT = KM_PER_NAUTICAL_MILE;
export const KMH_PER_METER_PER_SECOND = 3.6;
/** Along a great circle. */
export const KM_PER_DEGREE = 111.195;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const SECONDS_PER_HOUR = 3_600;
