import { nearestCity } from './cities';
import type { Position } from './position';

/** Where prayer times are computed for. A position far from every listed city has no name. */
export interface Place extends Position {
  timeZone: string;
  name?: string;
}

const NEARBY_KM = 150;
const IN_TOWN_KM = 10;

// Singapore lies 20 km from Batam, and an hour ahead of it.
const neighbouringZones = [
  'Asia/Singapore',
  'Asia/Kuala_Lumpur',
  'Asia/Kuching',
  'Asia/Dili',
  'Pacific/Port_Moresby',
];

/** In Indonesia the nearest city gives the zone, whatever the phone is set to. Abroad the phone does. */
export function placeAt({ latitude, longitude }: Position, deviceZone: string): Place {
  const city = nearestCity(
    { latitude, longitude },
    neighbouringZones.includes(deviceZone) ? IN_TOWN_KM : NEARBY_KM,
  );
  return { latitude, longitude, name: city?.name, timeZone: city?.timeZone ?? deviceZone };
}
