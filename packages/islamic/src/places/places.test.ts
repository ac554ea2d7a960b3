import { expect, test } from 'vitest';
import {
  cities,
  citiesIn,
  distanceKm,
  findCity,
  KAABA,
  placeAt,
  provinces,
  qiblaBearing,
  searchCities,
  turnBetween,
} from '..';
import { otherNames } from './otherNames';

test.each([
  ['Jakarta', -6.1823, 106.8429, 295.14],
  ['Ambon', -3.7, 128.2333, 291.48],
  ['Manado', 1.55, 124.8833, 291.37],
])('the Qibla from %s', (_name, latitude, longitude, bearing) =>
  expect(qiblaBearing({ latitude, longitude })).toBeCloseTo(bearing, 1),
);

test('the Kaaba is about 7,900 km from Jakarta', () =>
  expect(distanceKm({ latitude: -6.1823, longitude: 106.8429 }, KAABA)).toBeCloseTo(7900, -2));

test('a turn takes the short way round', () =>
  expect([turnBetween(350, 10), turnBetween(10, 295), turnBetween(-725, 0)]).toEqual([20, -75, 5]));

test('every province has cities with distinct names', () => {
  expect(provinces).toHaveLength(34);
  for (const province of provinces) {
    const names = citiesIn(province).map(({ name }) => name);
    expect(names.length).toBeGreaterThan(1);
    expect(names).toEqual([...new Set(names)]);
  }
});

test.each([
  ['Pontianak', 'Kalimantan Barat', 'Asia/Jakarta'],
  ['Banjarmasin', 'Kalimantan Selatan', 'Asia/Makassar'],
  ['Batam', 'Kepulauan Riau', 'Asia/Jakarta'],
  ['Ternate', 'Maluku Utara', 'Asia/Jayapura'],
])('%s is in %s, on %s time', (name, province, timeZone) =>
  expect(cities.filter((city) => city.name === name)).toMatchObject([{ province, timeZone }]),
);

test.each([
  ['Denpasar, on a phone still set to WIB', -8.66, 115.22, 'Asia/Jakarta', 'Denpasar', 'Asia/Makassar'],
  ['Riyadh', 24.71, 46.68, 'Asia/Riyadh', undefined, 'Asia/Riyadh'],
  ['Singapore, next to Batam', 1.29, 103.85, 'Asia/Singapore', undefined, 'Asia/Singapore'],
])('a position in %s gets the local zone', (_where, latitude, longitude, deviceZone, name, timeZone) =>
  expect(placeAt({ latitude, longitude }, deviceZone)).toEqual({ latitude, longitude, name, timeZone }),
);

const [WIB, WITA, WIT] = ['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'];

test.each([
  ['Kangean', -6.86, 115.29, WIB],
  ['Sapeken', -7.01, 115.7, WIB],
  ['Sakala', -6.95, 116.25, WIB],
  ['Masalembu', -5.56, 114.43, WIB],
  ['Ketapang, across from Gilimanuk', -8.143, 114.399, WIB],
  ['Alas Purwo', -8.72, 114.58, WIB],
  ['Gilimanuk', -8.166, 114.438, WITA],
  ['Pemuteran', -8.144, 114.655, WITA],
  ['Jenamas, on the Barito', -2.42, 114.87, WIB],
  ['Tabukan, on the Barito', -2.84, 114.68, WITA],
  ['Long Apari', 0.8, 114.26, WITA],
  ['Miangas', 5.56, 126.58, WITA],
  ['Binongko', -5.97, 124.03, WITA],
  ['Liran', -8.02, 125.74, WIT],
  ['Mayau', 1.32, 126.39, WIT],
])(
  '%s is on its own clock, whichever Indonesian zone the phone is set to',
  (_name, latitude, longitude, zone) =>
    expect([WIB, WITA, WIT].map((device) => placeAt({ latitude, longitude }, device).timeZone)).toEqual([
      zone,
      zone,
      zone,
    ]),
);

test('a position is not named after a town in another zone', () =>
  expect(placeAt({ latitude: -8.166, longitude: 114.438 }, WIB).name).toBe('Negara'));

test("every listed town lies in its province's zone", () =>
  expect(cities.filter((city) => placeAt(city, 'UTC').timeZone !== city.timeZone)).toEqual([]));

test.each([
  ['Solo', 'Surakarta'],
  ['Kab. Aceh Besar', 'Jantho'],
  ['jogja', 'Yogyakarta'],
  ['Kota Batu', 'Batu'],
  ['Kota Agung', 'Kota Agung'],
  ['Kotabaru', 'Kotabaru'],
  ['palangkaraya', 'Palangka Raya'],
  ['Kediri, Jawa Timur', 'Kediri'],
  ['DKI', 'Jakarta'],
  ['Jl. Batu Ampar, Riau', undefined],
])('a search for "%s" finds %s first', (typed, name) => expect(searchCities(typed)[0]?.name).toBe(name));

test('every other name belongs to a listed town', () => {
  const named = Object.entries(otherNames).flatMap(([province, towns]) =>
    Object.keys(towns).map((name) => ({ name, province })),
  );
  expect(named.filter((town) => !findCity(town))).toEqual([]);
});
