import { expect, test } from 'vitest';
import {
  cities,
  citiesIn,
  cityOfAddress,
  distanceKm,
  KAABA,
  placeAt,
  provinces,
  qiblaBearing,
  turnBetween,
} from '..';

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

test.each([
  ['Jl. Raya Bogor 5, KAB. GARUT 44151', 'Asia/Jakarta', 'Garut', 'Jawa Barat'],
  ['Depok, Jawa Barat', 'Asia/Jakarta', 'Depok', 'Jawa Barat'],
  ['Depok', 'Asia/Jakarta', 'Jakarta', 'DKI Jakarta'],
  ['', 'Asia/Makassar', 'Makassar', 'Sulawesi Selatan'],
  ['Jl. Bandung 1', 'Asia/Jayapura', 'Jayapura', 'Papua'],
])('the address "%s" in %s stands for %s', (address, timeZone, name, province) =>
  expect(cityOfAddress(address, timeZone)).toMatchObject({ name, province }),
);
