import { MINUTE_MS } from '@pesantren/contract';
import type { Position } from '@pesantren/islamic';
import * as Location from 'expo-location';

// Five kilometres move a prayer time by eleven seconds.
const GOOD_ENOUGH = { maxAge: 10 * MINUTE_MS, requiredAccuracy: 5_000 };

export type NoPosition = 'denied' | 'unavailable';

/** Where the phone roughly is. Without `mayAsk`, the user sees no system dialog. It may take long indoors. */
export async function findPosition({ mayAsk }: { mayAsk: boolean }): Promise<Position | NoPosition> {
  try {
    const { status } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== Location.PermissionStatus.GRANTED) return 'denied';
    const { coords } =
      (await Location.getLastKnownPositionAsync(GOOD_ENOUGH)) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: mayAsk,
      }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
