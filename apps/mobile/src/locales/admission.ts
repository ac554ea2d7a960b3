import type { Wording } from './wording';

export const admission = {} satisfies Wording;

export const admissionErrorTexts = {} satisfies Wording;
