import * as Location from 'expo-location';
import { findPosition } from './location.ts';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const kediri = { latitude: -7.82, longitude: 112.01 };
const fix = { coords: { ...kediri, accuracy: 900, altitude: 70 }, timestamp: 0 };

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(fix);
});

test('a user who allows it gets the coordinates', async () => {
  expect(await findPosition({ mayAsk: true })).toEqual(kediri);
});

test('a recent fix is used without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(fix);
  expect(await findPosition({ mayAsk: true })).toEqual(kediri);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a refusal and switched-off location services are told apart', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await findPosition({ mayAsk: true })).toBe('unavailable');
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await findPosition({ mayAsk: true })).toBe('denied');
});

test('a look in the background opens no system dialog', async () => {
  expect(await findPosition({ mayAsk: false })).toBe('denied');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  expect(await findPosition({ mayAsk: false })).toEqual(kediri);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([[{ mayShowUserSettingsDialog: false }]]);
});
