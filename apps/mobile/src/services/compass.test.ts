import { Accelerometer, Magnetometer } from 'expo-sensors';
import { magneticField } from 'magvar';
import { Platform } from 'react-native';
import { watchCompass } from './compass';

jest.mock('expo-sensors', () => {
  const sensor = (listeners = new Set()) => ({
    listeners,
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval() {},
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return { Accelerometer: sensor(), Magnetometer: sensor() };
});

// In Merauke a magnet points over 3° east of north, and well above the horizon.
const merauke = { latitude: -8.49, longitude: 140.4 };
const settled = () => new Promise((resolve) => setImmediate(resolve));
const radians = (degrees) => (degrees * Math.PI) / 180;

/** Sends what the sensors read when the phone's top edge points to `heading` and is raised by `pitch`. */
function holdPhone({ heading, pitch = 0, strength = 1 }) {
  const [h, p] = [radians(heading), radians(pitch)];
  const inPhoneFrame = (east, north, up, scale) => {
    const ahead = east * Math.sin(h) + north * Math.cos(h);
    return {
      x: scale * (east * Math.cos(h) - north * Math.sin(h)),
      y: scale * (ahead * Math.cos(p) + up * Math.sin(p)),
      z: scale * (up * Math.cos(p) - ahead * Math.sin(p)),
    };
  };
  const { x: north, y: east, z: down } = magneticField(merauke.latitude, merauke.longitude);
  // Face up on a table, iOS reads z = -1 and Android z = +1.
  Accelerometer.listeners.forEach((tell) => tell(inPhoneFrame(0, 0, 1, Platform.OS === 'ios' ? -1 : 1)));
  Magnetometer.listeners.forEach((tell) => tell(inPhoneFrame(east, north, -down, strength / 1000)));
}

async function readingsFor(...poses) {
  const readings = [];
  const stop = watchCompass(merauke, (reading) => readings.push(reading));
  await settled();
  poses.forEach(holdPhone);
  stop();
  await settled();
  return readings;
}

test.each([
  { heading: 1, pitch: 0 },
  { heading: 90, pitch: 0 },
  { heading: 200, pitch: -20 },
  { heading: 290, pitch: 45 },
])('the heading is from true north when the phone is held at %o', async (pose) => {
  expect(await readingsFor(pose)).toEqual([{ heading: expect.closeTo(pose.heading, 1), isDisturbed: false }]);
});

test('a needle that trembles around north stays around north', async () => {
  const [, { heading }] = await readingsFor({ heading: 356 }, { heading: 4 });
  expect(heading).toBeCloseTo(359.2, 0);
});

test('a magnet nearby is reported', async () => {
  expect(await readingsFor({ heading: 90, strength: 2 })).toMatchObject([{ isDisturbed: true }]);
});

test('a phone without a magnetometer gives no reading', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
  expect(await readingsFor({ heading: 90 })).toEqual([]);
});

test('leaving before the sensors have started leaves none running', async () => {
  watchCompass(merauke, () => {})();
  await settled();
  expect([...Accelerometer.listeners, ...Magnetometer.listeners]).toEqual([]);
});
