import type { EndpointName } from '@pesantren/contract';
import { CallError, isOutcomeUnknown } from './callError';

/** When each kind of write was last sent without an answer, by `performance.now`. */
const sentAt = new Map<EndpointName, number>();

/** Whether a write since then may have been stored without the phone hearing of it. */
export const hasUnconfirmedSince = (sinceMs: number): boolean =>
  [...sentAt.values()].some((at) => at >= sinceMs);

export async function trackOutcome<T>(name: EndpointName, write: Promise<T>): Promise<T> {
  const earlier = sentAt.get(name);
  sentAt.set(name, performance.now());
  try {
    const result = await write;
    sentAt.delete(name);
    return result;
  } catch (error) {
    if (error instanceof CallError && isOutcomeUnknown(error)) error.isUnconfirmedWrite = true;
    // A refusal says nothing about an earlier try.
    else if (earlier === undefined) sentAt.delete(name);
    else sentAt.set(name, earlier);
    throw error;
  }
}
