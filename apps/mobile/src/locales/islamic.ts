import type { Wording } from './wording';

export const islamic = {} satisfies Wording;

export const islamicErrorTexts = {} satisfies Wording;
