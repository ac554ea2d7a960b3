import { Coordinates, Qibla } from 'adhan';

export interface Position {
  latitude: number;
  longitude: number;
}

export const KAABA: Position = { latitude: 21.4225, longitude: 39.8262 };

const EARTH_RADIUS_KM = 6371;
const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

export function distanceKm(a: Position, b: Position): number {
  const narrowing = Math.cos(radians(a.latitude)) * Math.cos(radians(b.latitude));
  const arc = haversine(b.latitude - a.latitude) + narrowing * haversine(b.longitude - a.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(arc));
}

/** The great-circle direction to the Kaaba, in degrees clockwise from true north. */
export const qiblaBearing = ({ latitude, longitude }: Position): number =>
  Qibla(new Coordinates(latitude, longitude));

/** The shorter turn from one direction to another, from -180° to 180°. Positive is clockwise. */
export const turnBetween = (from: number, to: number): number => ((((to - from) % 360) + 540) % 360) - 180;
