import { cities, nearestCity } from './cities';
import type { Position } from './position';
import { indonesianZoneAt } from './zones';

/** Where prayer times are computed for. A position far from every listed city has no name. */
export interface Place extends Position {
  timeZone: string;
  name?: string;
}

/** Every Indonesian island lies this near to a listed city. */
const OUTLYING_KM = 300;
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

const indonesianZones = ['Asia/Jakarta', 'Asia/Pontianak', 'Asia/Makassar', 'Asia/Jayapura'];

/** How far from a listed city a phone that is set to this zone still counts as being in Indonesia. */
function reachKm(deviceZone: string): number {
  if (indonesianZones.includes(deviceZone)) return OUTLYING_KM;
  return neighbouringZones.includes(deviceZone) ? IN_TOWN_KM : NEARBY_KM;
}

/** In Indonesia the position gives the zone, whatever the phone is set to. Abroad the phone does. */
export function placeAt({ latitude, longitude }: Position, deviceZone: string): Place {
  const position = { latitude, longitude };
  if (!nearestCity(position, reachKm(deviceZone))) return { ...position, timeZone: deviceZone };
  const timeZone = indonesianZoneAt(position);
  const inZone = cities.filter((city) => city.timeZone === timeZone);
  return { ...position, timeZone, name: nearestCity(position, NEARBY_KM, inZone)?.name };
}
