import { cities, type City } from './cities';
import { otherNames } from './otherNames';

export const otherNamesOf = ({ name, province }: City): string[] => otherNames[province]?.[name] ?? [];

/** People write `Palangkaraya` and `Palangka Raya`, with or without `Kota` or `Kab.` in front. */
const lettersOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/^\s*(kabupaten|kab|kota)\b(?=\W+\w)/, '')
    .replace(/[^a-z]/g, '');

/** The cities that go by a name or lie in a province of that name, best match first. */
export function searchCities(typed: string): City[] {
  const [name = ''] = typed.split(',');
  const wanted = lettersOf(name);
  const namesOf = (city: City) => [city.name, ...otherNamesOf(city)].map(lettersOf);
  const matches = [
    (city: City) => lettersOf(city.name) === wanted,
    (city: City) => namesOf(city).includes(wanted),
    (city: City) => namesOf(city).some((each) => each.startsWith(wanted)),
    (city: City) => namesOf(city).some((each) => each.includes(wanted)),
    (city: City) => lettersOf(city.province).includes(wanted),
  ];
  return [...new Set(matches.flatMap((isMatch) => cities.filter(isMatch)))];
}
