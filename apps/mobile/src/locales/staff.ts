import type { Wording } from './wording';

export const staff = {} satisfies Wording;

export const staffErrorTexts = {} satisfies Wording;
