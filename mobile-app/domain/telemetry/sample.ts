import * as z from "zod";

/** A validated telemetry frame. A field that was missing or invalid is undefined. */
export interface TelemetrySample {
  /** The module's own clock, which can reset. Only used to detect a repeated frame. */
  moduleTimeS?: number;
  socPct?: number;
  packKWhRemaining?: number;
  throttlePct?: number;
  /** Negative while charging. */
  powerKW?: number;
  /** Null when the module has no speed to report. */
  speedKn?: number | null;
  motorTempC?: number;
  engineHours?: number;
  alarmCodes?: string[];
}

function createReadingSchema(min: number, max: number): z.ZodType<number | undefined> {
  return z.number().min(min).max(max).optional().catch(undefined);
}

// Each field is validated on its own, so that a failed sensor hides no alarm.
const frameSchema = z.object({
  t: createReadingSchema(0, Number.MAX_SAFE_INTEGER),
  soc: createReadingSchema(0, 100),
  kwh: createReadingSchema(0, 1_000),
  thr: createReadingSchema(0, 100),
  kw: createReadingSchema(-500, 500),
  sog: z.number().min(0).max(100).nullable().default(null).optional().catch(undefined),
  tmp: createReadingSchema(-60, 250),
  hrs: createReadingSchema(0, 1_000_000),
  alm: z.array(z.string().min(1).max(32)).optional().catch(undefined),
});

/** Returns null unless `frame` is an object with at least one valid reading. */
export function parseSample(frame: unknown): TelemetrySample | null {
  const { data } = frameSchema.safeParse(frame);
  if (!data) return null;
  const readings = {
    socPct: data.soc,
    packKWhRemaining: data.kwh,
    throttlePct: data.thr,
    powerKW: data.kw,
    speedKn: data.sog,
    motorTempC: data.tmp,
    engineHours: data.hrs,
    alarmCodes: data.alm,
  };
  const hasReading = Object.values(readings).some((value) => value !== undefined && value !== null);
  return hasReading ? { moduleTimeS: data.t, ...readings } : null;
}
