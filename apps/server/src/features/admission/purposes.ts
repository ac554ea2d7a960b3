import { Refusal } from '../../platform/errors';
import type { PurposeRules } from '../money/purpose';

const nothingToPay: PurposeRules = {
  quote: () => Promise.reject(new Refusal('not_found')),
  settle: async () => 0,
  reverse: async () => {},
};

export const donationPurpose: PurposeRules = nothingToPay;
export const admissionPurpose: PurposeRules = nothingToPay;
