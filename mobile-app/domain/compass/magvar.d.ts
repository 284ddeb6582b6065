declare module "magvar" {
  /** The declination in degrees, positive east, from the World Magnetic Model 2025. */
  export function magvar(latitude: number, longitude: number, altitudeKm: number, date: Date): number;
}
