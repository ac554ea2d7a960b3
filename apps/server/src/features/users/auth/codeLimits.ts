import { type CodeLimitKind, DAY_MS, isIndonesianPhone, MINUTE_MS } from '@pesantren/contract';
import ipaddr from 'ipaddr.js';
import { type Counter, lockCounter, saveCounter } from '../../../platform/counters';
import type { Services } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { keyedHash } from './keyedHash';

export const CODE_LIFETIME_MS = 5 * MINUTE_MS;

const CODES_PER_NUMBER = 10;
/** Past those, a number has a reserve, of which each network gets so little that a stranger needs many to drain it. */
const CODES_WITH_RESERVE = 30;
const RESERVE_PER_NETWORK = 2;

export interface CodeRequest {
  phone: string;
  /** From `networkOf`. */
  network: string;
  /** From `isKnownNumber`. */
  isKnown: boolean;
}

export interface CodeLimit {
  kind: CodeLimitKind;
  /** What an admin sees and lifts as one. The keys of its counters start with it. */
  scope: string;
  key: string;
  max: number;
  windowMs: number;
}

/** Who is asking, as far as the server can tell. With IPv6, one household has a whole /64. */
export function networkOf(services: Services, address: string): string {
  const parsed = ipaddr.isValid(address) ? ipaddr.process(address) : undefined;
  return keyedHash(services, parsed?.toByteArray().slice(0, 8).join() ?? '');
}

function limitsOn(services: Services, { phone, network, isKnown }: CodeRequest) {
  const limit = (kind: CodeLimitKind, scope: string, name: string, max: number, windowMs = DAY_MS) => ({
    kind,
    scope,
    key: `${scope}:${name}`,
    max,
    windowMs,
  });
  const number = `code:number:${keyedHash(services, phone)}`;
  const daily = limit('number', number, `day:${network}`, CODES_PER_NUMBER);
  const newNumbers = isIndonesianPhone(phone)
    ? limit('newNumbers', 'code:new', 'day', 3000)
    : limit('foreignNumbers', 'code:foreign', 'day', 100);
  return {
    daily,
    /** These count only codes that nobody used, so a school's parents behind one router never meet them. */
    onNetwork: [
      // No longer than a code lasts: whoever it refuses has a good one among her messages.
      limit('number', number, `burst:${network}`, 5, CODE_LIFETIME_MS),
      daily,
      limit('network', `code:network:${network}`, isKnown ? 'known' : 'new', 1000),
    ],
    onNumber: limit('number', number, 'day', CODES_PER_NUMBER),
    /** Known numbers share no allowance, so no flood of requests for other numbers reaches them. */
    onSchool: isKnown ? [] : [newNumbers],
  };
}

const counterOf = (tx: Transaction, { key, windowMs }: CodeLimit) => lockCounter(tx, key, windowMs);

/** Counts one message against every limit. If one is reached it counts nothing, and returns that which lasts longest. */
export async function chargeCode(
  services: Services,
  tx: Transaction,
  request: CodeRequest,
): Promise<(CodeLimit & Counter) | undefined> {
  const { daily, onNetwork, onNumber, onSchool } = limitsOn(services, request);
  const counted = [];
  for (const limit of [...onNetwork, onNumber, ...onSchool])
    counted.push({ ...limit, ...(await counterOf(tx, limit)) });

  const hasReserve = counted.some(({ key, count }) => key === daily.key && count < RESERVE_PER_NETWORK);
  const [reached] = counted
    .filter(({ key, count, max }) => count >= (key === onNumber.key && hasReserve ? CODES_WITH_RESERVE : max))
    .sort((a, b) => b.expiresAt.localeCompare(a.expiresAt));
  if (reached) return reached;
  for (const counter of counted) await saveCounter(tx, { ...counter, count: counter.count + 1 });
  return undefined;
}

/** A message that was never sent costs nothing, and one whose code was used costs its network nothing. */
export async function refundCode(
  services: Services,
  tx: Transaction,
  request: CodeRequest,
  outcome: 'unsent' | 'used',
): Promise<void> {
  const { onNetwork, onNumber, onSchool } = limitsOn(services, request);
  for (const limit of outcome === 'used' ? onNetwork : [...onNetwork, onNumber, ...onSchool]) {
    const counter = await counterOf(tx, limit);
    if (counter.count) await saveCounter(tx, { ...counter, count: counter.count - 1 });
  }
}
