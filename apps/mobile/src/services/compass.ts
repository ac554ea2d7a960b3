import type { Position } from '@pesantren/islamic';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { magneticField } from 'magvar';
import { Platform } from 'react-native';

export interface CompassReading {
  /** Where the phone's top edge points, in degrees clockwise from true north. */
  heading: number;
  /** The field is too strong or too weak to be the Earth's alone. */
  isDisturbed: boolean;
}

/** In the phone's frame: x to the right, y to the top, z out of the screen. */
type Vector = Record<'x' | 'y' | 'z', number>;

const INTERVAL_MS = 100;
const NEWEST_WEIGHT = 0.4;
const STRENGTH_TOLERANCE = 0.3;
const NANOTESLA_PER_MICROTESLA = 1000;

const lengthOf = ({ x, y, z }: Vector) => Math.hypot(x, y, z);

const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

function steadied(next: Vector, previous = next): Vector {
  const along = (axis: keyof Vector) => previous[axis] + NEWEST_WEIGHT * (next[axis] - previous[axis]);
  return { x: along('x'), y: along('y'), z: along('z') };
}

/** Uses only the level part of the field, so that tilting the phone does not swing the needle. */
function magneticHeading(field: Vector, { x, y, z }: Vector): number {
  // At rest Android's accelerometer points away from the ground, and iOS's towards it.
  const up = Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
  const east = cross(field, up);
  const north = cross(up, east);
  return (Math.atan2(east.y * lengthOf(up), north.y) * 180) / Math.PI;
}

/**
 * Reports the heading until the result is called; on a phone without the sensors, never. expo-location's
 * heading is no use here, since it needs the permission that a user who picked a city has refused.
 */
export function watchCompass(
  { latitude, longitude }: Position,
  report: (reading: CompassReading) => void,
): () => void {
  const earth = magneticField(latitude, longitude);
  let gravity: Vector | undefined;
  let field: Vector | undefined;

  function onField(measured: Vector) {
    field = steadied(measured, field);
    if (!gravity) return;
    report({
      heading: (magneticHeading(field, gravity) + earth.declination + 360) % 360,
      isDisturbed: Math.abs((lengthOf(field) * NANOTESLA_PER_MICROTESLA) / earth.f - 1) > STRENGTH_TOLERANCE,
    });
  }

  const sensors = [Accelerometer, Magnetometer];
  const listening = Promise.all(sensors.map((sensor) => sensor.isAvailableAsync())).then((available) => {
    if (available.includes(false)) return [];
    for (const sensor of sensors) sensor.setUpdateInterval(INTERVAL_MS);
    return [
      Accelerometer.addListener((measured) => (gravity = steadied(measured, gravity))),
      Magnetometer.addListener(onField),
    ];
  });
  return () => void listening.then((subscriptions) => subscriptions.forEach((each) => each.remove()));
}
