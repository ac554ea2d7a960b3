const FAR_ENOUGH = 80;
const COASTING_SECONDS = 0.1;

/** Whether a drag that is let go would coast far enough, in the direction that it took, to count. */
export const isFlung = (distance: number, velocity: number): boolean =>
  (distance + velocity * COASTING_SECONDS) * Math.sign(distance) > FAR_ENOUGH;
