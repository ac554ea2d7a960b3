declare module 'magvar' {
  /** `declination` is in degrees east of true north, and `f` is the field's strength in nanotesla. */
  export function magneticField(latitude: number, longitude: number): { declination: number; f: number };
}
