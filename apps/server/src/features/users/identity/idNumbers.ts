import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { Secrets } from '../../../platform/secrets';

const CIPHER = 'aes-256-gcm';
const KEY_PURPOSE = 'id-number';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The two forms in which an ID number is stored. Neither can be read without the server's secret. */
export function sealIdNumber(secrets: Secrets, idNumber: string) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, secrets.key(KEY_PURPOSE), nonce);
  return {
    sealedNumber: Buffer.concat([nonce, cipher.update(idNumber), cipher.final(), cipher.getAuthTag()]),
    numberHash: createHmac('sha256', secrets.key('id-number-lookup')).update(idNumber).digest('base64url'),
  };
}

export function openIdNumber(secrets: Secrets, sealed: Buffer): string {
  const decipher = createDecipheriv(CIPHER, secrets.key(KEY_PURPOSE), sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}

/** The first twelve digits tell where a person lives and when they were born. */
export const maskIdNumber = (idNumber: string): string => idNumber.slice(-4).padStart(idNumber.length, '•');
