import { MINUTE_MS } from '@pesantren/contract';
import { PermissionsAndroid } from 'react-native';
import GetLocation, { type Location } from 'react-native-get-location';
import type * as Shared from './location';

const { PERMISSIONS, RESULTS } = PermissionsAndroid;

// A second request would cancel the first.
let pendingFix: Promise<Location> | undefined;

/** Asks Android's own location service, since expo-location would bring Google Play services into the app. */
export const findPosition: typeof Shared.findPosition = async ({ mayAsk }) => {
  try {
    const isAllowed = mayAsk
      ? (await PermissionsAndroid.request(PERMISSIONS.ACCESS_COARSE_LOCATION)) === RESULTS.GRANTED
      : await PermissionsAndroid.check(PERMISSIONS.ACCESS_COARSE_LOCATION);
    if (!isAllowed) return 'denied';
    const { latitude, longitude } = await (pendingFix ??= GetLocation.getCurrentPosition({
      enableHighAccuracy: false,
      timeout: MINUTE_MS,
    }).finally(() => (pendingFix = undefined)));
    return { latitude, longitude };
  } catch {
    return 'unavailable';
  }
};
