import { cities, type City, nearestCity } from './cities';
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

const asWords = (text: string) => ` ${text.toLowerCase().replace(/[^a-z]+/g, ' ')} `;

/** The last city that an address names, or else the one that its Indonesian zone is named after. */
export function cityOfAddress(address: string, timeZone: string): City {
  const words = asWords(`${timeZone} ${address}`);
  const offsetOf = (name: string) => words.lastIndexOf(asWords(name));
  const named = cities.filter((city) => city.timeZone === timeZone && offsetOf(city.name) >= 0);
  const isClear = (city: City) =>
    offsetOf(city.province) >= 0 || named.filter(({ name }) => name === city.name).length === 1;
  const [last] = named.filter(isClear).sort((a, b) => offsetOf(b.name) - offsetOf(a.name));
  if (!last) throw new RangeError(`${timeZone} is not one of Indonesia's zones.`);
  return last;
}
