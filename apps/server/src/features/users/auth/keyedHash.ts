import { createHmac } from 'node:crypto';
import type { Services } from '../../../platform/services';

/** For what is short enough to be guessed from a plain hash: codes, numbers and addresses. */
export const keyedHash = ({ secrets }: Pick<Services, 'secrets'>, text: string): string =>
  createHmac('sha256', secrets.key('one-time codes')).update(text).digest('base64url');
