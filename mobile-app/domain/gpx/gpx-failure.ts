/** Line numbers start at 1. */
export type GpxFailure =
  | { reason: "tooLarge" }
  | { reason: "empty" }
  | { reason: "notXml" }
  | { reason: "notGpx"; rootElement: string }
  /** The file starts as GPX, but is damaged or cut off. */
  | { reason: "malformedXml"; line: number }
  /** `value` is empty where the attribute is missing. */
  | { reason: "badCoordinate"; line: number; attribute: "lat" | "lon"; value: string }
  | { reason: "noPoints" };

/** Carries a failure out of the XML parser's callbacks. */
export class GpxError extends Error {
  readonly failure: GpxFailure;

  constructor(failure: GpxFailure) {
    super(`GPX import failed: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}
