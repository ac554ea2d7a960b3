import type { Wording } from './wording';

export const admin = {} satisfies Wording;

export const adminErrorTexts = {} satisfies Wording;
