import type { ErrorDetails, InputOf, Mark, Passing, Recitation } from '@pesantren/contract';
import type { CallError } from '../services/callError';
import { personalStore } from './personal';

export type Submission =
  | { kind: 'roll'; groupName: string; marks: (Mark & { studentName: string })[] }
  | {
      kind: 'recitation';
      studentName: string;
      recitation: Omit<Recitation, 'id' | 'teacherId'>;
      /** The id of a waiting recitation that this one takes the place of. */
      corrects?: string;
    }
  | { kind: 'gate'; passings: (Passing & { studentName: string })[] }
  | { kind: 'gateEntry'; entry: InputOf<'addGateEntry'> };

export type OutboxEntry = Submission & {
  id: string;
  refusal?: { code: CallError['code']; status: number; details: ErrorDetails };
  /** By the phone's clock. A sent entry stays a while, since a cached sheet may not hold it yet. */
  sentAtMs?: number;
};

/** Rolls, recitations and the gate's entries, oldest first. The send queue fills and empties it. */
export const useOutbox = personalStore<{ entries: OutboxEntry[] }>('outbox', { entries: [] });

export const isUnsent = (entry: OutboxEntry): boolean => !entry.sentAtMs;

export const countRefused = (entries: readonly OutboxEntry[]): number =>
  entries.filter(({ refusal }) => refusal).length;

/** What was entered on this phone and is missing from an answer that arrived at `answeredAtMs`. */
export const entriesAfter = (entries: readonly OutboxEntry[], answeredAtMs = 0): OutboxEntry[] =>
  entries.filter(({ refusal, sentAtMs = Infinity }) => !refusal && sentAtMs >= answeredAtMs);

export const useEntriesAfter = (answeredAtMs?: number): OutboxEntry[] =>
  entriesAfter(useOutbox().entries, answeredAtMs);
