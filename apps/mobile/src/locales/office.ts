import type { Wording } from './wording';

export const office = {} satisfies Wording;

export const officeErrorTexts = {} satisfies Wording;
