export interface Clock {
  /** The current instant as a UTC ISO string. */
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
