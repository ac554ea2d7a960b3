import { createHmac } from 'node:crypto';
import { seal, unseal } from '../../../platform/sealing';
import type { Secrets } from '../../../platform/secrets';

const KEY_PURPOSE = 'id-number';

/** The two forms in which an ID number is stored. Neither can be read without the server's secret. */
export const sealIdNumber = (secrets: Secrets, idNumber: string) => ({
  sealedNumber: seal(secrets.key(KEY_PURPOSE), idNumber),
  numberHash: createHmac('sha256', secrets.key('id-number-lookup')).update(idNumber).digest('base64url'),
});

export const openIdNumber = (secrets: Secrets, sealed: Buffer): string =>
  unseal(secrets.key(KEY_PURPOSE), sealed);

/** The first twelve digits tell where a person lives and when they were born. */
export const maskIdNumber = (idNumber: string): string => idNumber.slice(-4).padStart(idNumber.length, '•');
