import provinceTable from '../../data/provinces.json';
import { distanceKm, type Position } from './position';

/** Kemenag sees the sun rise earlier and set later from high ground. */
export type Terrain = 'lowland' | 'highland' | 'mountain';

export interface City extends Position {
  name: string;
  province: string;
  timeZone: string;
  terrain: Terrain;
}

export const provinces: readonly string[] = provinceTable.map(({ name }) => name);

export const cities: readonly City[] = provinceTable.flatMap((province) => {
  const terrainOf = (name: string) =>
    (['highland', 'mountain'] as const).find((terrain) => province[terrain].some((town) => town === name));
  return Object.entries(province.cities).map(([name, [latitude, longitude]]) => ({
    name,
    latitude,
    longitude,
    province: province.name,
    timeZone: province.timeZone,
    terrain: terrainOf(name) ?? 'lowland',
  }));
});

export const citiesIn = (province: string): City[] => cities.filter((city) => city.province === province);

export const findCity = ({ name, province }: Pick<City, 'name' | 'province'>): City | undefined =>
  citiesIn(province).find((city) => city.name === name);

export function nearestCity(position: Position, withinKm: number, among = cities): City | undefined {
  let nearest: City | undefined;
  for (const city of among) {
    const km = distanceKm(position, city);
    if (km < withinKm) [nearest, withinKm] = [city, km];
  }
  return nearest;
}
