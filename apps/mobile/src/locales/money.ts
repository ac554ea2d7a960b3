import type { Wording } from './wording';

export const money = {} satisfies Wording;

export const moneyErrorTexts = {} satisfies Wording;
