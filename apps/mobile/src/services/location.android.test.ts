import { PermissionsAndroid } from 'react-native';
import GetLocation from 'react-native-get-location';
import { findPosition } from './location.android';

const kediri = { latitude: -7.82, longitude: 112.01 };
const request = jest.spyOn(PermissionsAndroid, 'request');
const check = jest.spyOn(PermissionsAndroid, 'check');
const locate = jest.spyOn(GetLocation, 'getCurrentPosition');

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  check.mockResolvedValue(false);
  locate.mockResolvedValue({ ...kediri, accuracy: 900 });
});

test('a user who allows the rough location gets the coordinates, and two askers share one fix', async () => {
  const asked = [findPosition({ mayAsk: true }), findPosition({ mayAsk: true })];
  expect(await Promise.all(asked)).toEqual([kediri, kediri]);
  expect(request).toHaveBeenCalledWith('android.permission.ACCESS_COARSE_LOCATION');
  expect(locate.mock.calls).toMatchObject([[{ enableHighAccuracy: false }]]);
});

test('a refusal and switched-off location services are told apart', async () => {
  locate.mockRejectedValue({ code: 'UNAVAILABLE' });
  expect(await findPosition({ mayAsk: true })).toBe('unavailable');
  request.mockResolvedValue('never_ask_again');
  expect(await findPosition({ mayAsk: true })).toBe('denied');
});

test('a look in the background opens no system dialog', async () => {
  expect(await findPosition({ mayAsk: false })).toBe('denied');
  expect(locate).not.toHaveBeenCalled();
  check.mockResolvedValue(true);
  expect(await findPosition({ mayAsk: false })).toEqual(kediri);
  expect(request).not.toHaveBeenCalled();
});
