export interface PhoneBattery {
  /** A whole number from 0 to 100, or null when the phone reports none. */
  getLevelPct(): Promise<number | null>;
}
